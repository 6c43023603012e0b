"""Configuration from environment variables. An invalid value prevents start-up."""

import re
from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
MIN_KEY_LENGTH = 32
MIN_KEY_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_PATTERN = re.compile(
    r"change[-_ ]?(me|this)|replace[-_ ]?(me|this)|placeholder|your[-_ ]|^(secret|todo|x+|<.*>)$",
    re.IGNORECASE,
)


def check_secure_url(name: str, url: str, *, allow_insecure: bool) -> None:
    """Raise ValueError unless `url` is HTTPS, or HTTP on loopback or with `allow_insecure`."""
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https") or not parts.hostname:
        raise ValueError(f"{name} must be an absolute https:// URL")
    if parts.scheme == "http" and parts.hostname not in LOOPBACK_HOSTS and not allow_insecure:
        raise ValueError(f"{name} must use https:// unless its host is loopback")


def is_app_link(url: str) -> bool:
    return urlsplit(url).scheme not in ("", "http", "https")


def reject_placeholder(secret: SecretStr) -> SecretStr:
    if PLACEHOLDER_PATTERN.search(secret.get_secret_value()):
        raise ValueError("must be a real secret, not a placeholder")
    return secret


def reject_weak_key(key: SecretStr) -> SecretStr:
    value = key.get_secret_value()
    if len(value) < MIN_KEY_LENGTH or len(set(value)) < MIN_KEY_DISTINCT_CHARACTER_COUNT:
        raise ValueError(
            f"must have at least {MIN_KEY_LENGTH} random characters: use `openssl rand -hex 32`"
        )
    return key


def split_on_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def check_database_url(url: str) -> str:
    if not url.startswith(("postgresql://", "postgres://")):
        raise ValueError("must have the form postgresql://user:password@host:port/database")
    return url


def check_eligibility_rule(rule: str) -> str:
    if not re.fullmatch(r"everyone|[^=\s]+=\S.*", rule):
        raise ValueError("must be `<ID token claim>=<value>` or `everyone`")
    return rule


Secret = Annotated[SecretStr, AfterValidator(reject_placeholder)]
SecretKey = Annotated[Secret, AfterValidator(reject_weak_key)]
CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]


class EnvironmentSettings(BaseSettings):
    """Reads each field from its upper-case name, which is also the name in validation errors."""

    model_config = SettingsConfigDict(
        alias_generator=str.upper,
        validate_by_name=True,
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(check_database_url), Field(repr=False)]
    database_pool_size: Annotated[int, Field(ge=1)] = 10


class Settings(DatabaseSettings):
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    token_secret: SecretKey
    subject_hash_key: SecretKey
    oidc_issuer: str
    oidc_client_id: str
    oidc_client_secret: Secret
    oidc_scope: str = "openid profile phone"
    agent_eligibility: Annotated[str, AfterValidator(check_eligibility_rule)]
    return_urls: Annotated[CommaSeparated, Field(min_length=1)]
    cors_origins: CommaSeparated = Field(default_factory=list)
    allow_insecure_urls: bool = False
    log_level: Literal["debug", "info", "warning", "error"] = "info"

    @model_validator(mode="after")
    def check_urls(self) -> Self:
        named_urls = [("PUBLIC_URL", self.public_url), ("OIDC_ISSUER", self.oidc_issuer)]
        named_urls += [("CORS_ORIGINS", origin) for origin in self.cors_origins]
        named_urls += [("RETURN_URLS", url) for url in self.return_urls if not is_app_link(url)]
        for name, url in named_urls:
            check_secure_url(name, url, allow_insecure=self.allow_insecure_urls)
        return self
