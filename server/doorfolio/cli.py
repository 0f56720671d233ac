"""The `doorfolio` command: operations tasks over the same services as the HTTP API."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar
from uuid import UUID

import typer
from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes.lock_sync import wait_for_lock_sync_tasks
from doorfolio.agents import service as agent_service
from doorfolio.agents.schemas import AgentStatusUpdate
from doorfolio.agents.transitions import change_agent_status
from doorfolio.assignments import queries as assignment_queries
from doorfolio.assignments.schemas import AssignmentUpdate
from doorfolio.assignments.service import update_assignment
from doorfolio.auth import api_keys
from doorfolio.auth.accounts import find_account_for_update
from doorfolio.database import get_engine, open_db_session
from doorfolio.errors import NotFoundError
from doorfolio.exit_status import exit_on_error
from doorfolio.fields import Email, Name
from doorfolio.logs import configure_logging
from doorfolio.main import build_api
from doorfolio.models.agent import Agent, AgentStatus
from doorfolio.models.assignment import Assignment, AssignmentState
from doorfolio.models.operations import AuditLogEntry
from doorfolio.privacy import deletion

ResultT = TypeVar("ResultT")
DateOption = Annotated[str | None, typer.Option(metavar="YYYY-MM-DD")]

AUDIT_ACTOR = "cli"

app = typer.Typer(help="Operate a Doorfolio server.", no_args_is_help=True, add_completion=False)

parse_email = TypeAdapter(Email).validate_python
parse_name = TypeAdapter(Name).validate_python


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Commit `operation` and send its code revocations. Its mail is left to the server's outbox job."""

    async def run_operation() -> ResultT:
        try:
            async with open_db_session() as db_session:
                result = await operation(db_session)
            await wait_for_lock_sync_tasks()
            return result
        finally:
            await get_engine().dispose()

    configure_logging("WARNING")
    with exit_on_error():
        return asyncio.run(run_operation())


def record_change(db_session: AsyncSession, action: str, **payload: object) -> None:
    db_session.add(AuditLogEntry(actor=AUDIT_ACTOR, action=action, payload=payload or None))


def print_row(*values: object) -> None:
    typer.echo("\t".join(map(str, values)))


def print_agent(agent: Agent) -> None:
    is_awaiting_activation = (
        agent.status is AgentStatus.TRAINING and agent.activation_requested_at is not None
    )
    status = "awaiting activation" if is_awaiting_activation else agent.status
    print_row(agent.email, agent.full_name, agent.city, status)


def print_assignment(assignment: Assignment) -> None:
    print_row(assignment.id, assignment.property.address_line, assignment.state)


@app.command()
def create_api_key(name: str) -> None:
    """Create an operations API key and print it. It cannot be shown again."""
    typer.echo(run_in_transaction(lambda db_session: api_keys.create_api_key(db_session, parse_name(name))))


@app.command()
def list_api_keys() -> None:
    """Print the name, creation date and state of each API key."""
    for api_key in run_in_transaction(api_keys.list_api_keys):
        print_row(api_key.name, api_key.created_at.date(), "revoked" if api_key.revoked_at else "active")


@app.command()
def revoke_api_key(name: str) -> None:
    """Revoke an API key, with effect from its next request."""
    run_in_transaction(lambda db_session: api_keys.revoke_api_key(db_session, parse_name(name)))
    print_row(name, "revoked")


@app.command()
def list_applicants() -> None:
    """Print the agents in status applied, evaluating or training, oldest first."""
    for agent in run_in_transaction(agent_service.list_applicants):
        print_agent(agent)


@app.command()
def set_agent_status(
    email: str,
    status: AgentStatus,
    reason: Annotated[str | None, typer.Option(help="Required with rejected. The applicant sees it.")] = None,
) -> None:
    """Change the status of the agent who signs in with EMAIL."""

    async def apply_update(db_session: AsyncSession) -> Agent:
        update = AgentStatusUpdate(status=status, rejection_reason=reason)
        agent = await agent_service.get_agent_by_email(db_session, parse_email(email))
        record_change(db_session, f"set-agent-status {agent.id}", status=status, reason=reason)
        return await change_agent_status(db_session, agent.id, update)

    print_agent(run_in_transaction(apply_update))


@app.command()
def list_assignments(email: str) -> None:
    """Print the assignments of the agent who signs in with EMAIL, newest first."""

    async def select_assignments(db_session: AsyncSession) -> list[Assignment]:
        agent = await agent_service.get_agent_by_email(db_session, parse_email(email))
        statement = assignment_queries.SELECT_ASSIGNMENTS.where(Assignment.agent_id == agent.id)
        return list(await db_session.scalars(statement.order_by(Assignment.reserved_at.desc())))

    for assignment in run_in_transaction(select_assignments):
        print_assignment(assignment)


@app.command()
def set_assignment_state(
    assignment_id: UUID,
    state: AssignmentState,
    lease_start: DateOption = None,
    lease_end: DateOption = None,
    lease_signed_date: DateOption = None,
    monthly_rent: Annotated[str | None, typer.Option(metavar="AMOUNT")] = None,
) -> None:
    """Change the state of an assignment. leased requires --lease-start, --lease-end and --monthly-rent."""
    options = {
        "state": state,
        "lease_start": lease_start,
        "lease_end": lease_end,
        "lease_signed_date": lease_signed_date,
        "monthly_rent": monthly_rent,
    }
    changes = {name: value for name, value in options.items() if value is not None}

    async def apply_update(db_session: AsyncSession) -> Assignment:
        record_change(db_session, f"set-assignment-state {assignment_id}", **changes)
        return await update_assignment(db_session, assignment_id, AssignmentUpdate.model_validate(changes))

    print_assignment(run_in_transaction(apply_update))


@app.command()
def delete_account(email: str) -> None:
    """Delete an account at the request of a holder who cannot sign in. Asks for confirmation."""
    typer.confirm(f"Delete the account of {email}? This cannot be undone.", abort=True)

    async def apply_deletion(db_session: AsyncSession) -> None:
        account = await find_account_for_update(db_session, parse_email(email))
        if account is None:
            raise NotFoundError(f"no account has email={email}")
        record_change(db_session, f"delete-account {account.id}")
        await deletion.delete_account(db_session, account)

    run_in_transaction(apply_deletion)
    print_row(email, "deleted")


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no configuration."""
    typer.echo(json.dumps(build_api().openapi(), indent=2))
