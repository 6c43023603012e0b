"""Describes the verification provider's HTTP API. See docs/verification.md."""

import json
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, JsonValue, model_validator

from weighpoint.settings import EnvironmentSettings, Secret, check_secure_url

ProviderState = Literal["open", "in_review", "approved", "declined", "expired"]


def check_session_url_template(url: str) -> str:
    if "{session_id}" not in url:
        raise ValueError("must contain {session_id}")
    return url


def check_body_template(body: dict[str, JsonValue]) -> dict[str, JsonValue]:
    if "{return_url}" not in json.dumps(body):
        raise ValueError("must contain {return_url}")
    return body


def check_status_map(status_map: dict[str, ProviderState]) -> dict[str, ProviderState]:
    if not {"approved", "declined"} <= set(status_map.values()):
        raise ValueError("must map one status to approved and one to declined")
    return status_map


class KycSettings(EnvironmentSettings):
    kyc_create_url: str
    kyc_fetch_url: Annotated[str, AfterValidator(check_session_url_template)]
    kyc_erase_url: Annotated[str, AfterValidator(check_session_url_template)]
    kyc_erase_method: Literal["DELETE", "POST"] = "DELETE"
    kyc_headers: dict[str, Secret]
    kyc_create_body: Annotated[dict[str, JsonValue], AfterValidator(check_body_template)]
    kyc_session_id_path: str
    kyc_session_url_path: str
    kyc_status_path: str
    kyc_reason_path: str
    kyc_status_map: Annotated[dict[str, ProviderState], AfterValidator(check_status_map)]
    # The creation call runs in a transaction, which may stay idle for 30 s at most.
    kyc_timeout_seconds: Annotated[float, Field(gt=0, le=20)] = 5
    allow_insecure_urls: bool = False

    @model_validator(mode="after")
    def check_urls(self) -> Self:
        for name, url in (
            ("KYC_CREATE_URL", self.kyc_create_url),
            ("KYC_FETCH_URL", self.kyc_fetch_url),
            ("KYC_ERASE_URL", self.kyc_erase_url),
        ):
            check_secure_url(name, url, allow_insecure=self.allow_insecure_urls)
        return self
