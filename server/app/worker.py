"""The Celery entry point: `celery -A app.worker worker` and `celery -A app.worker beat`."""

from app.jobs import create_celery_app
from app.settings import Settings, load_settings

celery_app = create_celery_app(load_settings(Settings))
