"""Schemathesis sends valid and invalid requests. No reply may be 5xx or differ from openapi.json."""

import asyncio
import subprocess
import sys
from pathlib import Path
from string import Template

import pytest

from tests.factories.accounts import create_api_key, create_token
from tests.factories.properties import create_leased_assignment, create_payout_line, create_property
from tests.factories.training import create_training_module
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.databases import SERVER_DIRECTORY

CONFIG_TEMPLATE = Template(Path(__file__).with_name("schemathesis.toml").read_text())


@pytest.fixture
async def record_ids(agent, assignment):
    leased_assignment = await create_leased_assignment(agent)
    records = {
        "AGENT_ID": agent,
        "ASSIGNED_PROPERTY_ID": assignment.property,
        "ASSIGNMENT_ID": assignment,
        "AVAILABLE_PROPERTY_ID": await create_property(),
        "FUTURE_VISIT_ID": await create_visit(assignment),
        "LEASED_ASSIGNMENT_ID": leased_assignment,
        "MODULE_ID": await create_training_module(),
        "PAYOUT_LINE_ID": await create_payout_line(leased_assignment),
        "RUNNING_VISIT_ID": await create_visit(assignment, start=get_time_from_now(minutes=-1)),
    }
    return {name: str(record.id) for name, record in records.items()}


@pytest.fixture
async def run_schemathesis(lock_service, start_server, record_ids, tmp_path):
    server = await start_server()
    (tmp_path / "schemathesis.toml").write_text(CONFIG_TEMPLATE.substitute(record_ids))

    def run_with_token(token, *arguments):
        command = [
            *(sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"),
            *("--url", server.url, "--header", f"Authorization: Bearer {token}", *arguments),
        ]
        # A thread leaves the event loop to the lock simulator.
        return asyncio.to_thread(subprocess.run, command, cwd=tmp_path)

    return run_with_token


async def test_app_routes_conform_to_the_schema(run_schemathesis, agent):
    token = await create_token(agent.account_id)

    # Signing out would turn every later reply into 401.
    process = await run_schemathesis(
        token, "--exclude-tag", "operations", "--exclude-name-regex", "^DELETE /auth/session"
    )

    assert process.returncode == 0


async def test_operations_routes_conform_to_the_schema(run_schemathesis):
    api_key = await create_api_key()

    process = await run_schemathesis(api_key, "--include-tag", "operations")

    assert process.returncode == 0
