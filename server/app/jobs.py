import asyncio
import logging
from datetime import UTC, datetime
from typing import Any

from aiosmtplib import SMTPException
from celery import Celery
from celery.schedules import crontab
from fastapi_mail.errors import ConnectionErrors
from pydantic import PostgresDsn

from app.database import open_session
from app.entitlement.service import purge_expired_subscriptions
from app.mail.messages import Mail
from app.mail.queue import SEND_MAIL_TASK
from app.mail.smtp import send_mail
from app.settings import Settings

logger = logging.getLogger(__name__)

PURGE_SUBSCRIPTIONS_TASK = "purge_subscriptions"
SMTP_ERRORS = (ConnectionErrors, SMTPException)
# The delay doubles from one second up to ten minutes, so retries span about three hours.
MAX_MAIL_RETRIES = 25


async def purge_subscriptions(database_url: PostgresDsn) -> None:
    async with open_session(database_url) as session:
        await purge_expired_subscriptions(session, now=datetime.now(UTC))


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("errand", broker=settings.broker_url.get_secret_value())
    celery_app.conf.task_acks_late = True
    celery_app.conf.beat_schedule = {
        PURGE_SUBSCRIPTIONS_TASK: {
            "task": PURGE_SUBSCRIPTIONS_TASK,
            "schedule": crontab(hour=3, minute=0),
        }
    }

    @celery_app.task(
        name=SEND_MAIL_TASK,
        shared=False,
        autoretry_for=SMTP_ERRORS,
        max_retries=MAX_MAIL_RETRIES,
        retry_backoff=True,
        retry_jitter=False,
    )
    def run_send_mail(mail: dict[str, Any]) -> None:
        try:
            asyncio.run(send_mail(Mail.model_validate(mail), settings.smtp))
        except SMTP_ERRORS as error:
            # At its default log level, Celery reports only the failure of the last retry.
            logger.warning("mail with subject=%r was not sent: %s", mail["subject"], error)
            raise

    @celery_app.task(name=PURGE_SUBSCRIPTIONS_TASK, shared=False)
    def run_purge_subscriptions() -> None:
        asyncio.run(purge_subscriptions(settings.database_url))

    return celery_app
