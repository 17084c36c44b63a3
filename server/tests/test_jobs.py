import asyncio
from datetime import UTC, datetime
from unittest.mock import AsyncMock

import pytest
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import select

from app.entitlement.models import Subscription
from app.jobs import create_celery_app
from app.mail.queue import CeleryMailQueue
from app.settings import Settings
from dev.mail_sink import get_message_text, run_mail_sink
from tests.helpers import build_file_content, post_receipt, upload_file

MAIL = {"recipients": ["operator@example.com"], "subject": "Subject", "body": "Body"}


@pytest.fixture
def celery_app(settings):
    return create_celery_app(settings)


def test_the_mail_task_delivers_over_smtp(celery_app, settings):
    messages = []

    with run_mail_sink(settings.smtp.port, messages.append):
        celery_app.tasks["send_mail"].apply([MAIL])

    assert [(message["To"], get_message_text(message)) for message in messages] == [
        ("operator@example.com", "Body")
    ]


def test_the_mail_task_retries_until_the_mail_server_returns(celery_app, monkeypatch):
    outage = ConnectionErrors("connection refused")
    monkeypatch.setattr("app.jobs.send_mail", AsyncMock(side_effect=[outage, outage, None]))

    result = celery_app.tasks["send_mail"].apply([MAIL])

    assert result.state == "SUCCESS"


def test_the_mail_task_warns_of_a_failed_attempt(celery_app, monkeypatch, caplog):
    outage = ConnectionErrors("connection refused")
    monkeypatch.setattr("app.jobs.send_mail", AsyncMock(side_effect=[outage, None]))

    celery_app.tasks["send_mail"].apply([MAIL])

    assert caplog.messages == ["mail with subject='Subject' was not sent: connection refused"]


async def test_the_scheduled_task_purges_expired_subscriptions(celery_app, client, session):
    await post_receipt(client, "test:expired-in-2000:946684800000")
    await post_receipt(client, "test:expires-in-2100:4102444800000")
    task_name = celery_app.conf.beat_schedule["purge_subscriptions"]["task"]

    await asyncio.to_thread(celery_app.tasks[task_name].apply, throw=True)

    expiry_times = await session.scalars(select(Subscription.expires_at))
    assert expiry_times.all() == [datetime(2100, 1, 1, tzinfo=UTC)]


class TestBrokerOutage:
    @pytest.fixture(params=["redis", "sqla+postgresql+psycopg"])
    def mail_queue(self, request, environment, closed_port):
        settings = Settings(broker_url=f"{request.param}://127.0.0.1:{closed_port}/0")
        return CeleryMailQueue(create_celery_app(settings))

    async def test_a_publication_succeeds(self, operator_client):
        response = await upload_file(operator_client, build_file_content(name="Changed"))

        assert response.status_code == 201

    async def test_logs_the_unsent_notice(self, operator_client, caplog):
        await upload_file(operator_client, build_file_content(name="Changed"))

        assert "was not queued" in caplog.text
