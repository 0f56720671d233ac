"""Index served cities"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_properties_served_city_key",
        "properties",
        ["city_key"],
        postgresql_where=sa.text("status <> 'offline'"),
    )


def downgrade() -> None:
    op.drop_index("ix_properties_served_city_key", table_name="properties")
