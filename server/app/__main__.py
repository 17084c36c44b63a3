"""The production entry point: `python -m app`."""

from app.database import require_migrated_database
from app.entitlement.stores import create_store_verifiers
from app.factory import create_app
from app.jobs import create_celery_app
from app.mail.queue import CeleryMailQueue
from app.server import run_server
from app.settings import Settings, load_settings


def main() -> None:
    settings = load_settings(Settings)
    require_migrated_database(settings.database_url)
    app = create_app(
        settings,
        store_verifiers=create_store_verifiers(settings),
        mail_queue=CeleryMailQueue(create_celery_app(settings)),
    )
    run_server(app, settings)


if __name__ == "__main__":
    main()
