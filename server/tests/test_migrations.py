from tests.databases import run_alembic


async def test_models_match_the_migrated_schema(database_url, capfd):
    await run_alembic(database_url, "check")

    assert "No new upgrade operations detected" in capfd.readouterr().out
