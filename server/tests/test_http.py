import json

import httpx
import pytest

from doorfolio.main import MAX_JSON_BODY_BYTES
from tests.factories.accounts import PASSWORD, build_auth_headers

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


async def test_oversized_body_returns_413(client):
    response = await client.post(
        "/auth/accounts", content=b" " * (MAX_JSON_BODY_BYTES + 1), headers=JSON_HEADERS
    )

    assert response.status_code == 413


async def test_unbounded_chunked_body_returns_413(client):
    async def generate_chunks():
        while True:
            yield b" " * 65536

    response = await client.post("/auth/accounts", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.json()["code"] == "payload_too_large"


async def test_cors_exposes_the_headers_that_the_app_reads(client):
    response = await client.get("/health", headers={"Origin": "https://preview.example.com"})

    exposed_headers = set(response.headers["Access-Control-Expose-Headers"].split(", "))
    assert {"Date", "Retry-After", "X-Request-Id"} <= exposed_headers


async def test_cors_does_not_allow_an_unlisted_origin(client):
    response = await client.get("/health", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_request_is_logged_as_json_with_its_id(start_server):
    server = await start_server()

    async with httpx.AsyncClient(base_url=server.url) as client:
        response = await client.get("/health")

    records = [json.loads(line) for line in server.log_path.read_text().splitlines()]
    [record] = [record for record in records if record.get("request_id") == response.headers["X-Request-Id"]]
    assert (record["method"], record["path"], record["status"]) == ("GET", "/health", 200)


async def test_log_holds_no_password_or_token(start_server):
    server = await start_server()

    async with httpx.AsyncClient(base_url=server.url, timeout=30) as client:
        response = await client.post(
            "/auth/accounts", json={"email": "aino@example.com", "password": PASSWORD}
        )
        token = response.json()["token"]
        await client.delete("/auth/session", headers=build_auth_headers(token))

    log = server.log_path.read_text()
    assert "/auth/session" in log
    assert PASSWORD not in log
    assert token not in log
