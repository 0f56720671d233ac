from uuid import uuid4

import pytest

from tests.factories.training import create_training_module


async def test_created_module_is_rendered_at_its_public_body_url(client, operations_client):
    payload = {"title": "Smart locks", "order": 1, "bodyMarkdown": "## At the door"}
    module = (await operations_client.post("/operations/training-modules", json=payload)).json()

    response = await client.get(module["bodyUrl"])

    assert "<h1>Smart locks</h1>" in response.text
    assert "<h2>At the door</h2>" in response.text


async def test_update_changes_only_the_given_fields(operations_client):
    module = await create_training_module(title="Old title", body_markdown="Body")

    await operations_client.patch(f"/operations/training-modules/{module.id}", json={"title": "New title"})

    [item] = (await operations_client.get("/operations/training-modules")).json()["items"]
    assert (item["title"], item["bodyMarkdown"]) == ("New title", "Body")


@pytest.mark.parametrize("field", ["title", "body_markdown"])
async def test_html_in_a_lesson_is_shown_as_text(client, field):
    module = await create_training_module(**{field: "<script>alert(1)</script>"})

    response = await client.get(f"/training-modules/{module.id}/body")

    assert "<script>" not in response.text
    assert "&lt;script&gt;" in response.text


async def test_javascript_url_does_not_become_a_link(client):
    module = await create_training_module(body_markdown="[Open](javascript:alert(1))")

    response = await client.get(f"/training-modules/{module.id}/body")

    assert "<p>[Open](javascript:alert(1))</p>" in response.text


async def test_lesson_page_forbids_scripts(client):
    module = await create_training_module()

    response = await client.get(f"/training-modules/{module.id}/body")

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")
    assert "script-src" not in response.headers["Content-Security-Policy"]


async def test_lesson_page_may_load_its_embedded_font(client):
    module = await create_training_module()

    response = await client.get(f"/training-modules/{module.id}/body")

    assert "url(data:font/woff2;base64," in response.text
    assert "font-src data:;" in response.headers["Content-Security-Policy"]


async def test_unknown_lesson_returns_404(client):
    response = await client.get(f"/training-modules/{uuid4()}/body")

    assert response.status_code == 404
