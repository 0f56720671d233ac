import json
import os
from decimal import Decimal

from doorfolio.models.operations import ApiKey, AuditLogEntry
from doorfolio.models.payout import PayoutKind, PayoutLine
from tests.factories.accounts import build_auth_headers, create_agent, create_api_key
from tests.factories.properties import create_assignment
from tests.factories.rows import reload_row, select_rows
from tests.factories.visits import get_time_from_now
from tests.support.cli import run_cli


async def test_created_api_key_opens_operations_routes(client, database_url):
    libpq_variables = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    result = run_cli("create-api-key", "back-office", env=libpq_variables | {"DATABASE_URL": database_url})

    response = await client.get(
        "/operations/agents", headers=build_auth_headers(result.stdout.splitlines()[-1])
    )

    assert response.status_code == 200


async def test_create_api_key_refuses_the_name_of_an_active_key():
    await create_api_key("back-office")

    result = run_cli("create-api-key", "back-office")

    assert result.returncode == 1
    assert result.stderr.startswith("api_key_name_taken:")


async def test_list_api_keys_prints_name_date_and_state():
    await create_api_key("back-office")
    [api_key] = await select_rows(ApiKey)

    result = run_cli("list-api-keys")

    assert result.stdout == f"back-office\t{api_key.created_at.date()}\tactive\n"


async def test_revoked_api_key_is_refused(operations_client):
    run_cli("revoke-api-key", "back-office")

    assert (await operations_client.get("/operations/agents")).status_code == 401


async def test_list_applicants_leaves_out_partners():
    applicant = await create_agent(status="applied")
    await create_agent(status="active")

    result = run_cli("list-applicants")

    assert result.stdout == f"{applicant.email}\tAino Virtanen\tHelsinki\tapplied\n"


async def test_set_agent_status_rejects_with_a_reason():
    applicant = await create_agent(status="applied")

    run_cli("set-agent-status", applicant.email.upper(), "rejected", "--reason", "Licence expired")

    assert (await reload_row(applicant)).rejection_reason == "Licence expired"


async def test_change_is_written_to_the_audit_log(agent):
    run_cli("set-agent-status", agent.email, "suspended")

    [entry] = await select_rows(AuditLogEntry)
    assert (entry.actor, entry.action) == ("cli", f"set-agent-status {agent.id}")


def test_refused_transition_prints_one_line_and_fails(agent):
    result = run_cli("set-agent-status", agent.email, "training")

    assert result.returncode == 1
    assert result.stderr == "invalid_transition: status cannot change from active to training\n"


def test_list_assignments_prints_id_address_and_state(agent, assignment):
    result = run_cli("list-assignments", agent.email)

    assert result.stdout == f"{assignment.id}\t{assignment.property.address_line}\treserved\n"


async def test_set_assignment_state_confirms_a_lease(agent):
    assignment = await create_assignment(agent, state="marketing")

    run_cli(
        *("set-assignment-state", assignment.id, "leased", "--monthly-rent", "500.00"),
        *(
            "--lease-start",
            get_time_from_now(days=7).date(),
            "--lease-end",
            get_time_from_now(days=372).date(),
        ),
    )

    [signing_line] = await select_rows(PayoutLine, PayoutLine.kind == PayoutKind.SIGNING)
    assert signing_line.amount == Decimal("250.00")


async def test_delete_account_deletes_after_confirmation(agent):
    run_cli("delete-account", agent.email, input="y\n")

    assert await reload_row(agent.account) is None


async def test_delete_account_keeps_the_account_without_confirmation(agent):
    run_cli("delete-account", agent.email, input="\n")

    assert await reload_row(agent.account) is not None


def test_missing_configuration_is_named():
    result = run_cli("list-applicants", env={})

    assert result.stderr == "validation_failed: database_url: Field required\n"


def test_print_openapi_needs_no_configuration(app):
    result = run_cli("print-openapi", env={})

    assert json.loads(result.stdout) == app.openapi()
