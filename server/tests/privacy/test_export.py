from tests.factories.accounts import (
    build_auth_headers,
    create_account,
    create_agent,
    create_auth_headers,
    create_token,
)
from tests.factories.properties import create_assignment, create_leased_assignment, create_payout_line
from tests.factories.telemetry import DIAGNOSTIC, USAGE_EVENT_BATCH
from tests.factories.training import create_training_module
from tests.factories.visits import create_access_code, create_visit

RECORD_SECTIONS = [
    "trainingProgress",
    "assignments",
    "visits",
    "accessLog",
    "payoutLines",
    "diagnostics",
    "usageEvents",
]


async def create_record_in_each_section(client, agent):
    headers = await create_auth_headers(agent)
    assignment = await create_leased_assignment(agent)
    await create_payout_line(assignment)
    await create_access_code(await create_visit(assignment))
    module = await create_training_module()
    await client.post("/training-progress", json={"moduleId": str(module.id)}, headers=headers)
    await client.post("/diagnostics", json=DIAGNOSTIC, headers=headers)
    await client.post("/usage-events", json=USAGE_EVENT_BATCH, headers=headers)


async def test_export_holds_exactly_the_callers_records(client, agent, agent_client):
    await create_record_in_each_section(client, agent)
    await create_record_in_each_section(client, await create_agent())

    export = (await agent_client.get("/account/export")).json()

    assert export["agent"]["id"] == str(agent.id)
    assert {name: len(export[name]) for name in RECORD_SECTIONS} == dict.fromkeys(RECORD_SECTIONS, 1)


async def test_export_holds_no_password_hash(agent, agent_client):
    response = await agent_client.get("/account/export")

    assert agent.email in response.text
    assert agent.account.password_hash not in response.text


async def test_export_works_before_registration(client):
    account = await create_account()

    response = await client.get("/account/export", headers=build_auth_headers(await create_token(account.id)))

    assert (response.json()["account"]["email"], response.json()["agent"]) == (account.email, None)


async def test_export_of_an_active_agent_includes_prospects(agent_client, assignment):
    await create_visit(assignment, prospect_name="Mikko Laine")

    [visit] = (await agent_client.get("/account/export")).json()["visits"]

    assert visit["prospectName"] == "Mikko Laine"


async def test_export_of_a_suspended_agent_omits_prospects(client):
    agent = await create_agent(status="suspended")
    await create_visit(await create_assignment(agent), notes="Has a dog")

    response = await client.get("/account/export", headers=await create_auth_headers(agent))

    [visit] = response.json()["visits"]
    assert (visit["prospectName"], visit["prospectPhone"], visit["notes"]) == (None, None, None)
