"""The statements and example IDs of docs/administration.md."""

from tests.documents import read_code_blocks

SQL_BY_HEADING = read_code_blocks("administration.md", "sql")
EXAMPLE_AGENT_ID = "7b0e1c52-9d34-4f6a-8a21-5c3e9f10d4b7"
EXAMPLE_RECYCLER_ID = "ABCDEFGHIJKL"


class ConsoleError(Exception):
    """psql failed. The message is its standard error."""
