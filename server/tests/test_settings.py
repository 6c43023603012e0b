import pytest
from pydantic import ValidationError

from weighpoint.main import create_app
from weighpoint.settings import Settings

REQUIRED_NAMES = [
    name.upper() for name, field in Settings.model_fields.items() if field.is_required()
]
URL_NAMES = ["PUBLIC_URL", "OIDC_ISSUER", "RETURN_URLS", "CORS_ORIGINS"]

pytestmark = pytest.mark.usefixtures("settings")


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_missing_setting_is_named_at_start_up(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("AGENT_ELIGIBILITY", ""),
        ("AGENT_ELIGIBILITY", "agents"),
        ("AGENT_ELIGIBILITY", "role="),
        ("CORS_ORIGINS", "*"),
        ("DATABASE_URL", "mysql://127.0.0.1/weighpoint"),
        ("OIDC_CLIENT_SECRET", "<client secret>"),
        ("OIDC_CLIENT_SECRET", "changeme"),
        ("PUBLIC_URL", "api.example.org"),
        ("RETURN_URLS", " , "),
        ("RETURN_URLS", "/return"),
        ("SUBJECT_HASH_KEY", "a" * 64),
        ("TOKEN_SECRET", "0123456789abcdef"),
        ("TOKEN_SECRET", "replace-me-with-a-long-random-value-0123456789"),
    ],
)
def test_invalid_setting_is_named_at_start_up(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name):
        create_app()


def test_error_does_not_reveal_other_settings(monkeypatch):
    monkeypatch.delenv("PUBLIC_URL")

    with pytest.raises(ValidationError) as raised:
        Settings()

    assert "input_value" not in str(raised.value)


@pytest.mark.parametrize("name", URL_NAMES)
@pytest.mark.parametrize(
    "url", ["http://192.168.1.20:8000", "HTTP://example.org", "http://localhost.example.org"]
)
def test_plain_http_url_is_refused(monkeypatch, name, url):
    monkeypatch.setenv(name, url)

    with pytest.raises(ValidationError, match=f"{name} must use https"):
        Settings()


@pytest.mark.parametrize("url", ["http://localhost:8000", "http://127.0.0.1", "http://[::1]:8000"])
def test_plain_http_url_on_loopback_is_accepted(monkeypatch, url):
    monkeypatch.setenv("PUBLIC_URL", url)

    assert Settings().public_url == url


def test_override_accepts_a_plain_http_url(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "http://192.168.1.20:8000")
    monkeypatch.setenv("ALLOW_INSECURE_URLS", "true")

    assert Settings().public_url == "http://192.168.1.20:8000"


def test_list_setting_is_split_on_commas(monkeypatch):
    monkeypatch.setenv("RETURN_URLS", "weighpoint://return, https://app.example.org/return")

    assert Settings().return_urls == ["weighpoint://return", "https://app.example.org/return"]
