import structlog
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from sqlalchemy import delete, select

from weighpoint.database import SessionFactory
from weighpoint.mail.models import OutboxMail
from weighpoint.mail.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


async def send_mail(settings: MailSettings, mail: OutboxMail) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=settings.smtp_username is not None,
        MAIL_USERNAME=settings.smtp_username or "",
        MAIL_PASSWORD=settings.smtp_password or "",
        MAIL_FROM=settings.sender_email,
        MAIL_FROM_NAME="Weighpoint",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[settings.administrator_email],
        subject=mail.subject,
        body=mail.body,
        subtype=MessageType.plain,
    )
    await FastMail(config).send_message(message)


async def send_outbox_mails(session_factory: SessionFactory, settings: MailSettings) -> None:
    """Send each mail at least once, oldest first. A failure leaves the rest for the next run."""
    if settings.smtp_host is None:
        async with session_factory.begin() as session:
            await session.execute(delete(OutboxMail))
        return

    while True:
        async with session_factory.begin() as session:
            mail = await session.scalar(
                select(OutboxMail)
                .order_by(OutboxMail.created_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if mail is None:
                return
            await send_mail(settings, mail)
            await session.delete(mail)
        logger.info("mail_sent", mail_id=str(mail.id))
