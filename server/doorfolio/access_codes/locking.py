"""Row locks on access codes, which come last in the lock order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models.access_code import AccessCode


async def select_codes_for_update(
    db_session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[AccessCode]:
    # A fixed order keeps two transactions that lock overlapping sets of codes from deadlocking.
    statement = (
        select(AccessCode)
        .where(*conditions)
        .order_by(AccessCode.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await db_session.scalars(statement)).all()


async def select_code_for_update(db_session: AsyncSession, code_id: UUID) -> AccessCode:
    [code] = await select_codes_for_update(db_session, AccessCode.id == code_id)
    return code
