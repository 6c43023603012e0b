from typing import Literal, Self

from pydantic import EmailStr, model_validator

from weighpoint.settings import LOOPBACK_HOSTS, EnvironmentSettings, Secret


class MailSettings(EnvironmentSettings):
    """Administrator mail is off while SMTP_HOST is unset."""

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Secret | None = None
    sender_email: EmailStr | None = None
    administrator_email: EmailStr | None = None

    @model_validator(mode="after")
    def check_combination(self) -> Self:
        required_values = (self.smtp_host, self.sender_email, self.administrator_email)
        if any(required_values) and not all(required_values):
            raise ValueError("SMTP_HOST, SENDER_EMAIL and ADMINISTRATOR_EMAIL must be set together")
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_security == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError("SMTP_SECURITY must not be none unless SMTP_HOST is loopback")
        return self
