"""The Celery application: `celery --app weighpoint.jobs.worker worker --beat`.

Jobs find their work in PostgreSQL and are idempotent, so a lost or repeated message is harmless.
"""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NamedTuple

import structlog
from celery import Celery, signals

from weighpoint.auth.tasks import delete_expired_credentials
from weighpoint.database import SessionFactory, create_engine, create_session_factory
from weighpoint.deletion.tasks import process_due_deletions
from weighpoint.jobs.settings import JobSettings
from weighpoint.kyc.provider import KycProvider, open_kyc_provider
from weighpoint.kyc.settings import KycSettings
from weighpoint.kyc.tasks import poll_pending_verifications
from weighpoint.logs import configure_logging
from weighpoint.mail.settings import MailSettings
from weighpoint.mail.tasks import send_outbox_mails
from weighpoint.settings import Settings

STATEMENT_TIMEOUT_SECONDS = 120
REDIS_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()
settings = Settings()
job_settings = JobSettings()
kyc_settings = KycSettings()
mail_settings = MailSettings()


class Resources(NamedTuple):
    session_factory: SessionFactory
    provider: KycProvider


class Job(NamedTuple):
    # Also the timeout of a run and the expiry of its message, so that runs never accumulate.
    interval_seconds: int
    run: Callable[[Resources], Awaitable[None]]


JOBS = {
    "poll_pending_verifications": Job(
        60,
        lambda resources: poll_pending_verifications(resources.session_factory, resources.provider),
    ),
    "send_outbox_mails": Job(
        60, lambda resources: send_outbox_mails(resources.session_factory, mail_settings)
    ),
    "process_due_deletions": Job(
        600,
        lambda resources: process_due_deletions(
            resources.session_factory, settings, resources.provider
        ),
    ),
    "delete_expired_credentials": Job(
        600, lambda resources: delete_expired_credentials(resources.session_factory)
    ),
}

app = Celery("weighpoint", broker=job_settings.redis_url)
app.conf.update(
    broker_connection_max_retries=None,
    broker_transport_options={
        "global_keyprefix": f"{job_settings.job_queue_name}:",
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    },
    worker_enable_remote_control=False,
    beat_schedule={
        name: {
            "task": "run_job",
            "args": [name],
            "schedule": job.interval_seconds,
            "options": {"expires": job.interval_seconds},
        }
        for name, job in JOBS.items()
    },
)


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging(settings.log_level)


async def run_with_resources(job: Job) -> None:
    engine = create_engine(settings, STATEMENT_TIMEOUT_SECONDS)
    try:
        async with (
            asyncio.timeout(job.interval_seconds),
            open_kyc_provider(kyc_settings) as provider,
        ):
            await job.run(Resources(create_session_factory(engine), provider))
    finally:
        await engine.dispose()


@app.task(name="run_job")
def run_job(name: str) -> None:
    with structlog.contextvars.bound_contextvars(job=name):
        try:
            asyncio.run(run_with_resources(JOBS[name]))
        except Exception:
            # Celery would log the exception's message, which can quote a row.
            logger.exception("job_failed")
        else:
            logger.info("job_finished")
