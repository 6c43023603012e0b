"""Reads docs/, so that tests run the commands that operators copy."""

import re

from tests.databases import SERVER_DIRECTORY

REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent


def read_document(name):
    return (REPOSITORY_DIRECTORY / "docs" / name).read_text()


def read_code_blocks(name, language):
    """Return the code of each section of a document, by the section's heading."""
    code_by_heading = {}
    for section in re.split(r"^#+ ", read_document(name), flags=re.MULTILINE):
        if blocks := re.findall(rf"```{language}\n(.*?)```", section, flags=re.DOTALL):
            code_by_heading[section.partition("\n")[0]] = "".join(blocks)
    return code_by_heading
