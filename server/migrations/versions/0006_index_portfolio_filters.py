"""Index Portfolio filters"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

COLUMNS_BY_INDEX_NAME = {
    "ix_properties_city_key_district_key_published_at_id": ["city_key", "district_key", "published_at", "id"],
    "ix_properties_city_key_rooms_rent_id": ["city_key", "rooms", "rent", "id"],
    "ix_properties_city_key_currency": ["city_key", "currency"],
}


def upgrade() -> None:
    for index_name, columns in COLUMNS_BY_INDEX_NAME.items():
        op.create_index(index_name, "properties", columns, postgresql_where=sa.text("status = 'available'"))


def downgrade() -> None:
    for index_name in COLUMNS_BY_INDEX_NAME:
        op.drop_index(index_name, table_name="properties")
