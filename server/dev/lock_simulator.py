"""An in-memory lock service for development and tests.

Run from server/, with LOCK_SERVICE_TOKEN set: `uvicorn --factory dev.lock_simulator:create_app`.
"""

import asyncio
import os
import secrets
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Header, HTTPException, Request, status
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# Longer than the server's timeout, and short enough not to delay a shutdown.
HANG_SECONDS = 10

Mode = Literal["normal", "fail", "hang"]


class RequestBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class Window(RequestBody):
    valid_from: AwareDatetime
    valid_to: AwareDatetime


class Verification(RequestBody):
    code: str
    at: AwareDatetime | None = None


class Behavior(RequestBody):
    mode: Mode = "normal"
    next_code: Annotated[str, Field(pattern=r"^[0-9]{6,8}$")] | None = None
    lock_id: str | None = None


@dataclass
class StoredCode:
    digits: str
    window: Window


@dataclass
class Lock:
    codes: dict[UUID, StoredCode] = field(default_factory=dict)
    deleted_code_ids: set[UUID] = field(default_factory=set)
    behavior: Behavior | None = None


@dataclass
class Simulator:
    token: str
    locks: dict[str, Lock] = field(default_factory=dict)
    default_behavior: Behavior = field(default_factory=Behavior)
    behavior_changed: asyncio.Condition = field(default_factory=asyncio.Condition)
    held_request_count: int = 0

    def get_lock(self, lock_id: str) -> Lock:
        return self.locks.setdefault(lock_id, Lock())

    def get_behavior(self, lock_id: str) -> Behavior:
        return self.get_lock(lock_id).behavior or self.default_behavior

    def generate_digits(self, lock_id: str) -> str:
        behavior = self.get_behavior(lock_id)
        digits = behavior.next_code or f"{secrets.randbelow(1_000_000):06d}"
        behavior.next_code = None
        return digits


async def get_simulator(request: Request) -> Simulator:
    simulator: Simulator = request.app.state.simulator
    return simulator


CurrentSimulator = Annotated[Simulator, Depends(get_simulator)]


async def require_token(simulator: CurrentSimulator, authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {simulator.token}":
        raise HTTPException(status.HTTP_401_UNAUTHORIZED, "Authorization does not carry LOCK_SERVICE_TOKEN")


async def apply_behavior(lock_id: str, simulator: CurrentSimulator) -> None:
    """Hold the request in mode `hang`, then refuse it in mode `fail`.

    A held request takes effect when the mode returns to `normal`, even if its caller has timed out.
    """
    simulator.held_request_count += 1
    try:
        async with asyncio.timeout(HANG_SECONDS), simulator.behavior_changed:
            await simulator.behavior_changed.wait_for(lambda: simulator.get_behavior(lock_id).mode != "hang")
    except TimeoutError:
        raise HTTPException(status.HTTP_504_GATEWAY_TIMEOUT, f"lock_id={lock_id} has mode=hang") from None
    finally:
        simulator.held_request_count -= 1
    if simulator.get_behavior(lock_id).mode == "fail":
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, f"lock_id={lock_id} has mode=fail")


protocol_router = APIRouter(
    prefix="/locks/{lock_id:path}/codes", dependencies=[Depends(require_token), Depends(apply_behavior)]
)


@protocol_router.put("/{code_id}")
async def put_code(
    lock_id: str, code_id: UUID, window: Window, simulator: CurrentSimulator
) -> dict[str, str]:
    lock = simulator.get_lock(lock_id)
    if code_id in lock.deleted_code_ids:
        raise HTTPException(status.HTTP_410_GONE, f"code_id={code_id} was deleted")
    digits = lock.codes[code_id].digits if code_id in lock.codes else simulator.generate_digits(lock_id)
    lock.codes[code_id] = StoredCode(digits, window)
    return {"code": digits}


@protocol_router.get("/{code_id}")
async def get_code(lock_id: str, code_id: UUID, simulator: CurrentSimulator) -> dict[str, str]:
    stored_code = simulator.get_lock(lock_id).codes.get(code_id)
    if stored_code is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"code_id={code_id} is unknown")
    return {"code": stored_code.digits}


@protocol_router.delete("/{code_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_code(lock_id: str, code_id: UUID, simulator: CurrentSimulator) -> None:
    lock = simulator.get_lock(lock_id)
    lock.codes.pop(code_id, None)
    lock.deleted_code_ids.add(code_id)


# These routes are not part of the lock service protocol. They take no token and work in every mode.
control_router = APIRouter()


@control_router.post("/locks/{lock_id:path}/verifications")
async def verify_code(
    lock_id: str, verification: Verification, simulator: CurrentSimulator
) -> dict[str, bool]:
    """Report whether the lock's keypad accepts `code` at the time `at`, by default now."""
    entered_at = verification.at or datetime.now(UTC)
    is_accepted = any(
        code.digits == verification.code and code.window.valid_from <= entered_at < code.window.valid_to
        for code in simulator.get_lock(lock_id).codes.values()
    )
    return {"accepted": is_accepted}


@control_router.put("/behavior", status_code=status.HTTP_204_NO_CONTENT)
async def set_behavior(behavior: Behavior, simulator: CurrentSimulator) -> None:
    """Set the behavior of the lock `lockId`, or of every lock if it is absent."""
    if behavior.lock_id is None:
        simulator.default_behavior = behavior
        for lock in simulator.locks.values():
            lock.behavior = None
    else:
        simulator.get_lock(behavior.lock_id).behavior = behavior
    async with simulator.behavior_changed:
        simulator.behavior_changed.notify_all()


@control_router.get("/health")
async def get_health(simulator: CurrentSimulator) -> dict[str, str | int]:
    return {"status": "ok", "heldRequestCount": simulator.held_request_count}


def create_app(token: str | None = None) -> FastAPI:
    app = FastAPI(title="Doorfolio lock simulator", docs_url=None, redoc_url=None)
    app.state.simulator = Simulator(token=token or os.environ["LOCK_SERVICE_TOKEN"])
    app.include_router(protocol_router)
    app.include_router(control_router)
    return app
