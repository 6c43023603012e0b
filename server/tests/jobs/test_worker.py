"""Runs the real Celery worker, in its own process, on the Redis server that REDIS_URL names."""

import asyncio
import json
import os
import runpy
import secrets
import sys
from subprocess import PIPE

import pytest
from redis import Redis

from tests.processes import STARTUP_TIMEOUT_SECONDS, start_process, wait_until

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@pytest.fixture
def environment(environment):
    queue_name = f"weighpoint_test_{secrets.token_hex(4)}"
    yield environment | {"REDIS_URL": REDIS_URL, "JOB_QUEUE_NAME": queue_name}
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{queue_name}:*"):
            redis.delete(key)


@pytest.fixture
def celery_app(settings):
    """A new Celery application, because the module reads its settings on import."""
    with runpy.run_module("weighpoint.jobs.worker")["app"] as app:
        yield app


def enqueue_job(celery_app, name):
    """Send the message that the scheduler sends."""
    entry = celery_app.conf.beat_schedule[name]
    celery_app.send_task(entry["task"], entry["args"], **entry["options"])


def start_worker():
    command = ["-m", "celery", "--quiet", "--app", "weighpoint.jobs.worker", "worker"]
    return start_process(sys.executable, *command, "--pool", "solo", stdout=PIPE)


async def read_job_outcome(worker):
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        async for line in worker.stdout:
            entry = json.loads(line)
            if entry["event"] in ("job_finished", "job_failed"):
                return entry["job"], entry["event"]
    return None


async def test_worker_runs_every_scheduled_job(celery_app):
    for name in celery_app.conf.beat_schedule:
        enqueue_job(celery_app, name)

    async with start_worker() as worker:
        outcomes = [await read_job_outcome(worker) for _ in celery_app.conf.beat_schedule]

    assert outcomes == [
        ("poll_pending_verifications", "job_finished"),
        ("send_outbox_mails", "job_finished"),
        ("process_due_deletions", "job_finished"),
        ("delete_expired_credentials", "job_finished"),
    ]


async def test_erasure_survives_a_worker_killed_midway(
    celery_app, agent_client, fake_provider, run_sql
):
    await run_sql("UPDATE agents SET kyc_status = 'not_started'")
    await agent_client.post("/kyc/session", json={"returnUrl": "weighpoint://return"})
    await run_sql("INSERT INTO deletion_requests (agent_id, due_at) SELECT id, now() FROM agents")
    fake_provider.is_responding.clear()
    enqueue_job(celery_app, "process_due_deletions")
    async with start_worker() as worker:
        await wait_until(lambda: fake_provider.request_count == 2)
        worker.kill()
    fake_provider.is_responding.set()

    enqueue_job(celery_app, "process_due_deletions")
    async with start_worker() as worker:
        await read_job_outcome(worker)

    assert await run_sql("SELECT state FROM deletion_requests") == [("done",)]
