async def test_me_returns_the_signed_in_agent(agent_client, agent):
    response = await agent_client.get("/me")

    assert response.json() == {
        "id": str(agent.id),
        "fullName": "Amina Yusuf",
        "phone": "+201001234567",
        "area": "Maadi",
        "status": "active",
        "kycStatus": "approved",
        "kycDeclineReason": None,
        "createdAt": agent.created_at.isoformat().replace("+00:00", "Z"),
        "kycCanResume": False,
        "kycRemainingAttemptCount": 3,
        "kycRetryAt": None,
        "deletionDueAt": None,
    }


async def test_me_reflects_a_console_edit_at_once(agent_client, run_sql):
    await run_sql("UPDATE agents SET status = 'suspended'")

    response = await agent_client.get("/me")

    assert response.json()["status"] == "suspended"
