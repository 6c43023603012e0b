import pytest

from weighpoint.auth.oidc import matches_eligibility_rule


@pytest.fixture
def environment(environment):
    return environment | {"AGENT_ELIGIBILITY": "groups=agents"}


@pytest.mark.parametrize(
    ("rule", "claims", "expected"),
    [
        ("everyone", {}, True),
        ("role=agent", {"role": "agent"}, True),
        ("role=agent", {"role": "agents"}, False),
        ("role=agent", {}, False),
        ("groups=agents", {"groups": ["staff", "agents"]}, True),
        ("groups=agents", {"groups": ["staff"]}, False),
        ("groups=cn=agents,dc=org", {"groups": ["cn=agents,dc=org"]}, True),
        ("is_agent=true", {"is_agent": True}, True),
        ("is_agent=true", {"is_agent": False}, False),
    ],
)
def test_eligibility_rule(rule, claims, expected):
    assert matches_eligibility_rule(claims, rule) is expected


async def test_user_with_the_claim_signs_in(flow, provider):
    provider.id_token_claims["groups"] = ["agents"]

    assert "code" in await flow.return_to_app()


async def test_user_without_the_claim_is_refused(flow):
    assert await flow.return_to_app() == {"error": "not_eligible"}


async def test_refused_user_is_not_stored(flow, run_sql):
    await flow.return_to_app()

    assert await run_sql("SELECT id FROM agents") == []
