from typing import Annotated

from pydantic import Field

from weighpoint.settings import EnvironmentSettings


class JobSettings(EnvironmentSettings):
    redis_url: Annotated[str, Field(pattern=r"^rediss?://", repr=False)]
    job_queue_name: str = "weighpoint"
