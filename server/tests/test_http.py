import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_returns_the_error_format(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "detail": "no resource exists at this path"}


async def test_validation_error_names_each_field_in_camel_case(client):
    response = await client.post("/auth/accounts", json={"email": "aino", "deviceName": "", "role": "admin"})

    assert response.json()["code"] == "validation_failed"
    assert set(response.json()["fieldErrors"]) == {"email", "password", "deviceName", "role"}


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'"\xff"', b'{"\\ud800": 1}', pytest.param(b"[" * 100_000, id="deep nesting")],
)
async def test_malformed_body_returns_422(client, content):
    response = await client.post("/auth/accounts", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json()["code"] == "validation_failed"


async def test_cors_exposes_the_headers_that_the_app_reads(client):
    response = await client.get("/health", headers={"Origin": "https://preview.example.com"})

    exposed_headers = set(response.headers["Access-Control-Expose-Headers"].split(", "))
    assert {"Date", "Retry-After", "X-Request-Id"} <= exposed_headers


async def test_cors_does_not_allow_an_unlisted_origin(client):
    response = await client.get("/health", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_response_with_the_iban_forbids_caching(agent_client):
    response = await agent_client.get("/agents/me")

    assert response.headers["Cache-Control"] == "no-store"
