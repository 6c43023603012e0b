from typing import Annotated

from pydantic import EmailStr, Field

from weighpoint.settings import EnvironmentSettings


class DeletionSettings(EnvironmentSettings):
    # The maximum leaves two days of margin before the 30-day deadline.
    deletion_delay_days: Annotated[int, Field(ge=1, le=28)] = 14
    privacy_operator_name: str
    privacy_contact_email: EmailStr
