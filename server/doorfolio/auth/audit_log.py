from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models.operations import AuditLogEntry
from doorfolio.pagination import Page, PageQuery, fetch_page


async def list_audit_log_entries(db_session: AsyncSession, query: PageQuery) -> Page[AuditLogEntry]:
    order_by = (AuditLogEntry.created_at, AuditLogEntry.id)
    return await fetch_page(db_session, select(AuditLogEntry), query, order_by=order_by, descending=True)
