def create_session(client, **fields):
    tokens = client.post("/dev/sessions", {"email": "dev@example.com", **fields}).json()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens['accessToken']}")


def test_login_creates_an_account_with_consent_and_the_plan(anonymous_client):
    create_session(anonymous_client, plan="pro")

    account = anonymous_client.get("/account").json()

    assert (account["plan"], account["hasAiConsent"]) == ("pro", True)


def test_second_login_keeps_the_plan(anonymous_client):
    create_session(anonymous_client, plan="pro")
    create_session(anonymous_client)

    assert anonymous_client.get("/account").json()["plan"] == "pro"


def test_usage_control_sets_only_the_named_quota(api_client):
    api_client.patch("/dev/account", {"usage": {"scenes": 1}})

    usage = api_client.patch("/dev/account", {"usage": {"lookups": 20}}).json()["usage"]

    assert (usage["lookups"], usage["scenes"]) == (20, 1)
