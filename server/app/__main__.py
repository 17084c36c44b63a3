"""The production entry point: `python -m app`."""

from app.database import build_engine_url, connect_or_exit
from app.entitlement.stores import create_store_verifiers
from app.factory import create_app
from app.jobs import create_celery_app
from app.mail.queue import CeleryMailQueue
from app.server import run_server
from app.settings import Settings, load_settings


def main() -> None:
    settings = load_settings(Settings)
    connect_or_exit(build_engine_url(settings.database_url)).close()
    app = create_app(
        settings,
        store_verifiers=create_store_verifiers(settings),
        mail_queue=CeleryMailQueue(create_celery_app(settings)),
    )
    run_server(app, settings)


if __name__ == "__main__":
    main()
