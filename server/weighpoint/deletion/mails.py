"""Mails to the administrator. They hold IDs and dates, and no personal field."""

from datetime import UTC

from weighpoint.deletion.models import DeletionRequest
from weighpoint.mail.models import OutboxMail


def build_request_mail(request: DeletionRequest) -> OutboxMail:
    return OutboxMail(
        subject="Weighpoint: an agent requested data deletion",
        body=(
            f"Deletion request {request.id} is open. The agent's personal data will be erased "
            f"automatically on {request.due_at.astimezone(UTC):%Y-%m-%d at %H:%M} UTC.\n\n"
            f"Agent ID: {request.agent_id}\n"
        ),
    )


def build_completion_mail(request: DeletionRequest) -> OutboxMail:
    return OutboxMail(
        subject="Weighpoint: a data deletion is complete",
        body=(
            f"Deletion request {request.id} is done. The agent's personal data is erased in the "
            "database and at the verification provider. Collections and balances are unchanged.\n"
        ),
    )
