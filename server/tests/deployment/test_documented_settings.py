import pkgutil
import re
import shlex
from importlib import import_module

import weighpoint
from tests.documents import read_code_blocks, read_document
from weighpoint.kyc.settings import KycSettings
from weighpoint.settings import EnvironmentSettings


def find_fields():
    """Return the fields of every settings class in the server, by variable name."""
    return {
        name.upper(): field
        for module in pkgutil.walk_packages(weighpoint.__path__, "weighpoint.")
        if module.name.endswith(".settings")
        for value in vars(import_module(module.name)).values()
        if isinstance(value, type) and issubclass(value, EnvironmentSettings)
        for name, field in value.model_fields.items()
    }


def describe_default(field):
    if field.is_required():
        return "required"
    default = field.get_default(call_default_factory=True)
    return "none" if default in (None, []) else f"`{str(default).lower()}`"


def test_documents_list_exactly_the_settings_with_their_defaults():
    text = read_document("deployment.md") + read_document("verification.md")

    rows = re.findall(r"^\| `([A-Z_]+)` +\| (.+?) +\|", text, flags=re.MULTILINE)

    assert {name: default.lower() for name, default in rows} == {
        name: describe_default(field) for name, field in find_fields().items()
    }


def test_example_provider_settings_are_valid(monkeypatch):
    for assignment in shlex.split(read_code_blocks("verification.md", "sh")["Settings"]):
        monkeypatch.setenv(*assignment.split("=", 1))

    assert KycSettings().kyc_status_map["passed"] == "approved"
