import asyncio
import email
import email.policy

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPDataError
from pydantic import ValidationError

from tests.processes import find_free_port
from weighpoint.mail.models import OutboxMail
from weighpoint.mail.settings import MailSettings
from weighpoint.mail.tasks import send_outbox_mails

SMTP_ENVIRONMENT = {
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "SENDER_EMAIL": "weighpoint@example.org",
    "ADMINISTRATOR_EMAIL": "administrator@example.org",
}


class Inbox:
    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook)
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def inbox(monkeypatch):
    """A real SMTP server that the mail settings point at."""
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    for name, value in (SMTP_ENVIRONMENT | {"SMTP_PORT": str(controller.port)}).items():
        monkeypatch.setenv(name, value)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def run_mail_job(session_factory):
    return lambda: send_outbox_mails(session_factory, MailSettings())


@pytest.fixture
async def mail(factory):
    return await factory.save(OutboxMail(subject="Subject", body="Body"))


async def test_deletion_request_reaches_the_administrator(inbox, agent_client, run_mail_job):
    request_id = (await agent_client.post("/deletion-requests")).json()["id"]

    await run_mail_job()

    [message] = inbox.messages
    assert "administrator@example.org" in message["To"]
    assert request_id in message.get_body().get_content()


async def test_mail_holds_no_personal_field(inbox, agent_client, agent, run_mail_job):
    await agent_client.post("/deletion-requests")

    await run_mail_job()

    content = inbox.messages[0]["Subject"] + inbox.messages[0].get_body().get_content()
    personal_values = (agent.full_name, agent.phone, agent.area, agent.auth_subject)
    assert [value for value in personal_values if value in content] == []


async def test_failed_send_is_retried(inbox, mail, run_mail_job):
    inbox.is_refusing = True
    with pytest.raises(SMTPDataError):
        await run_mail_job()
    inbox.is_refusing = False

    await run_mail_job()

    assert len(inbox.messages) == 1


async def test_concurrent_and_repeated_runs_send_once(inbox, mail, run_mail_job):
    await asyncio.gather(*(run_mail_job() for _ in range(3)))
    await run_mail_job()

    assert len(inbox.messages) == 1


async def test_mail_is_discarded_without_smtp_settings(mail, run_mail_job, factory):
    await run_mail_job()

    assert await factory.reload(mail) is None


@pytest.mark.parametrize(
    ("name", "value"),
    [("ADMINISTRATOR_EMAIL", ""), ("SMTP_USERNAME", "weighpoint"), ("SMTP_HOST", "example.org")],
)
def test_incomplete_or_unencrypted_settings_are_refused(monkeypatch, name, value):
    for variable, variable_value in (SMTP_ENVIRONMENT | {name: value}).items():
        monkeypatch.setenv(variable, variable_value)

    with pytest.raises(ValidationError, match=name):
        MailSettings()
