from importlib import import_module

from alembic import context
from sqlalchemy import URL

from app.database import Base, build_engine_url, connect_or_exit
from app.settings import DatabaseSettings, load_settings

MODEL_MODULES = ["app.entitlement.models", "app.operators.models", "app.publishing.models"]


def get_engine_url() -> URL:
    """Use the URL that a programmatic caller passed, otherwise DATABASE_URL."""
    database_url = context.config.attributes.get("database_url")
    return build_engine_url(database_url or load_settings(DatabaseSettings).database_url)


def is_application_object(name: str | None, object_type: str, parent_names: object) -> bool:
    """Exclude the tables of Celery's PostgreSQL broker from autogeneration."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


for module_name in MODEL_MODULES:
    import_module(module_name)

with connect_or_exit(get_engine_url()) as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
