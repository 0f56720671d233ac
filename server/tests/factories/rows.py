from sqlalchemy import select

from doorfolio.database import open_db_session


async def insert_row(row):
    async with open_db_session() as db_session:
        db_session.add(row)
    return row


async def reload_row(row):
    """Return the committed state of `row`, or None if it was deleted."""
    async with open_db_session() as db_session:
        return await db_session.get(type(row), row.id)


async def select_rows(model, *conditions):
    async with open_db_session() as db_session:
        return (await db_session.scalars(select(model).where(*conditions))).all()
