import logging
from collections.abc import Callable
from typing import Annotated, Protocol

from celery import Celery
from fastapi import BackgroundTasks, Depends, Request

from app.mail.messages import Mail

logger = logging.getLogger(__name__)

SEND_MAIL_TASK = "send_mail"

EnqueueMail = Callable[[Mail], None]


class MailQueue(Protocol):
    def enqueue_mail(self, mail: Mail) -> None:
        """Can block. Never raises."""


class CeleryMailQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    def enqueue_mail(self, mail: Mail) -> None:
        try:
            # argsrepr keeps password reset tokens out of the worker's log.
            self._celery_app.send_task(SEND_MAIL_TASK, [mail.model_dump()], argsrepr=mail.subject)
        except Exception:  # Each broker transport raises its own exception types.
            logger.exception("mail with subject=%r was not queued", mail.subject)


async def get_enqueue_mail(request: Request, background_tasks: BackgroundTasks) -> EnqueueMail:
    """Return a function that queues mail after the response, so that the broker delays nothing."""
    mail_queue: MailQueue = request.app.state.mail_queue
    return lambda mail: background_tasks.add_task(mail_queue.enqueue_mail, mail)


EnqueueMailDep = Annotated[EnqueueMail, Depends(get_enqueue_mail)]
