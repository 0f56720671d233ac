"""Create properties, assignments and payouts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("district_key", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("city_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("rooms", sa.Integer(), nullable=False),
        sa.Column("area_sqm", sa.Double(), nullable=False),
        sa.Column("rent", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("deposit", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("amenities", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("availability_notes", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("available", "reserved", "marketing", "leased", "offline", name="property_status"),
            nullable=False,
        ),
        sa.Column("assigned_agent_id", sa.Uuid(), nullable=True),
        sa.Column("lock_id", sa.Text(), nullable=True),
        sa.Column("lock_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status IN ('available', 'offline')) = (assigned_agent_id IS NULL)",
            name=op.f("ck_properties_status_matches_agent"),
        ),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name=op.f("ck_properties_currency_format")),
        sa.CheckConstraint("cardinality(photo_ids) <= 30", name=op.f("ck_properties_photo_limit")),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_properties_coordinates_range"),
        ),
        sa.CheckConstraint("rent > 0 AND deposit >= 0", name=op.f("ck_properties_amounts_range")),
        sa.CheckConstraint("rooms >= 0 AND area_sqm > 0", name=op.f("ck_properties_size_range")),
        sa.ForeignKeyConstraint(
            ["assigned_agent_id"], ["agents.id"], name=op.f("fk_properties_assigned_agent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(op.f("ix_properties_assigned_agent_id"), "properties", ["assigned_agent_id"])
    op.create_index(
        op.f("ix_properties_city_key_district_key_rooms_rent"),
        "properties",
        ["city_key", "district_key", "rooms", "rent"],
        postgresql_include=["district", "currency"],
        postgresql_where=sa.text("status = 'available'"),
    )
    op.create_index(
        op.f("ix_properties_city_key_published_at_id"),
        "properties",
        ["city_key", "published_at", "id"],
        postgresql_where=sa.text("status = 'available'"),
    )
    op.create_index(
        op.f("ix_properties_city_key_rent_id"),
        "properties",
        ["city_key", "rent", "id"],
        postgresql_where=sa.text("status = 'available'"),
    )
    op.create_index(op.f("ix_properties_created_at_id"), "properties", ["created_at", "id"])
    op.create_index(op.f("ix_properties_status_created_at_id"), "properties", ["status", "created_at", "id"])
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("reserved", "marketing", "leased", "ended", name="assignment_state"),
            nullable=False,
        ),
        sa.Column("reserved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'ended') = (ended_at IS NOT NULL)", name=op.f("ck_assignments_ended_has_time")
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], name=op.f("fk_assignments_agent_id")),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], name=op.f("fk_assignments_property_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(
        op.f("ix_assignments_agent_id_reserved_at_id"),
        "assignments",
        ["agent_id", "reserved_at", "id"],
    )
    op.create_index(
        op.f("ix_assignments_property_id_reserved_at_id"),
        "assignments",
        ["property_id", "reserved_at", "id"],
    )
    op.create_index(op.f("ix_assignments_reserved_at_id"), "assignments", ["reserved_at", "id"])
    op.create_index(
        op.f("ix_assignments_state_reserved_at_id"),
        "assignments",
        ["state", "reserved_at", "id"],
    )
    op.create_index(
        "ix_assignments_visitable_reserved_at_id",
        "assignments",
        ["reserved_at", "id"],
        postgresql_where=sa.text("state IN ('reserved', 'marketing')"),
    )
    op.create_index(
        "uq_assignments_active_property_id",
        "assignments",
        ["property_id"],
        unique=True,
        postgresql_where=sa.text("state <> 'ended'"),
    )
    op.create_table(
        "leases",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("signed_date", sa.Date(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("monthly_rent", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("signing_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("monthly_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("next_due_date", sa.Date(), nullable=True),
        sa.CheckConstraint("monthly_rent > 0", name=op.f("ck_leases_monthly_rent_positive")),
        sa.CheckConstraint(
            "next_due_date >= start_date AND next_due_date < end_date",
            name=op.f("ck_leases_next_due_date_within_lease"),
        ),
        sa.CheckConstraint(
            "signing_rate BETWEEN 0 AND 1 AND monthly_rate BETWEEN 0 AND 1",
            name=op.f("ck_leases_rates_range"),
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_leases_dates_ordered")),
        sa.ForeignKeyConstraint(["assignment_id"], ["assignments.id"], name=op.f("fk_leases_assignment_id")),
        sa.PrimaryKeyConstraint("assignment_id", name=op.f("pk_leases")),
    )
    op.create_index(op.f("ix_leases_next_due_date"), "leases", ["next_due_date"])
    op.create_table(
        "payout_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("signing", "monthly", name="payout_kind"), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("base_rent", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("pending", "approved", "paid", name="payout_status"), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'paid') = (paid_at IS NOT NULL)", name=op.f("ck_payout_lines_paid_has_time")
        ),
        sa.CheckConstraint(
            "period = to_char(due_date, 'YYYY-MM')", name=op.f("ck_payout_lines_period_matches_due_date")
        ),
        sa.CheckConstraint(
            "amount = round(base_rent * rate, 2)", name=op.f("ck_payout_lines_amount_matches_formula")
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], name=op.f("fk_payout_lines_agent_id")),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["leases.assignment_id"], name=op.f("fk_payout_lines_assignment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_lines")),
        sa.UniqueConstraint(
            "assignment_id", "kind", "period", name=op.f("uq_payout_lines_assignment_id_kind_period")
        ),
    )
    op.create_index(
        op.f("ix_payout_lines_agent_id_period_due_date_id"),
        "payout_lines",
        ["agent_id", "period", "due_date", "id"],
    )
    op.create_index(op.f("ix_payout_lines_period_due_date_id"), "payout_lines", ["period", "due_date", "id"])
    op.create_index(
        op.f("ix_payout_lines_status_period_due_date_id"),
        "payout_lines",
        ["status", "period", "due_date", "id"],
    )
    op.create_index(
        "uq_payout_lines_signing_assignment_id",
        "payout_lines",
        ["assignment_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'signing'"),
    )


def downgrade() -> None:
    op.drop_table("payout_lines")
    op.drop_table("leases")
    op.drop_table("assignments")
    op.drop_table("properties")
    op.execute("DROP TYPE payout_status, payout_kind, assignment_state, property_status")
