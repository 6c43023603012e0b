"""Building blocks of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# Wide enough for any wrong device clock, narrow enough that date arithmetic cannot overflow.
MIN_YEAR = 1900
MAX_YEAR = 2999


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return timestamp.astimezone(UTC)


InputTimestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
# PostgreSQL cannot store NUL. Any string constraint also makes pydantic refuse lone surrogates.
InputText = Annotated[str, StringConstraints(max_length=4096, pattern=r"^[^\x00]*$")]
