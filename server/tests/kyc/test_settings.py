import pytest
from pydantic import ValidationError

from weighpoint.kyc.settings import KycSettings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("KYC_CREATE_URL", ""),
        ("KYC_CREATE_URL", "http://verify.example.org/sessions"),
        ("KYC_FETCH_URL", "http://verify.example.org/sessions/{session_id}"),
        ("KYC_ERASE_URL", "http://verify.example.org/sessions/{session_id}"),
        ("KYC_ERASE_URL", "https://verify.example.org/sessions"),
        ("KYC_HEADERS", '{"X-Api-Key": "changeme"}'),
        ("KYC_CREATE_BODY", '{"customer": "{agent_id}"}'),
        ("KYC_STATUS_MAP", '{"ok": "approved"}'),
        ("KYC_STATUS_MAP", '{"ok": "approved", "no": "declined", "new": "opened"}'),
    ],
)
def test_invalid_setting_is_named(settings, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name):
        KycSettings()


def test_override_allows_an_insecure_url(settings, monkeypatch):
    monkeypatch.setenv("KYC_CREATE_URL", "http://verify.example.org/sessions")
    monkeypatch.setenv("ALLOW_INSECURE_URLS", "true")

    assert KycSettings().kyc_create_url == "http://verify.example.org/sessions"
