"""Create visits and access codes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # Lets the GiST index of the overlap constraint compare agent_id for equality.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "deleted_visits",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], name=op.f("fk_deleted_visits_agent_id")),
        sa.PrimaryKeyConstraint("agent_id", "visit_id", name=op.f("pk_deleted_visits")),
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column(
            "end",
            sa.DateTime(timezone=True),
            sa.Computed(
                "timezone('UTC', timezone('UTC', start) + make_interval(mins => duration_min))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("prospect_name", sa.Text(), nullable=False),
        sa.Column("prospect_phone", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("scheduled", "done", "no_show", "cancelled", name="visit_status"),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum("interested", "not_interested", "application", name="visit_outcome"),
            nullable=True,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("agent_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("status IN ('scheduled', 'done')"),
            using="gist",
            name="ex_visits_agent_overlap",
        ),
        sa.CheckConstraint(
            "(status = 'done') = (outcome IS NOT NULL)", name=op.f("ck_visits_done_has_outcome")
        ),
        sa.CheckConstraint("duration_min BETWEEN 15 AND 120", name=op.f("ck_visits_duration_range")),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], name=op.f("fk_visits_agent_id")),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], name=op.f("fk_visits_property_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_agent_id_start_id"), "visits", ["agent_id", "start", "id"], unique=False)
    op.create_index(
        op.f("ix_visits_outcome_start_id"),
        "visits",
        ["outcome", "start", "id"],
        unique=False,
        postgresql_where=sa.text("outcome IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_visits_property_id_start_id"), "visits", ["property_id", "start", "id"], unique=False
    )
    op.create_index(op.f("ix_visits_start_id"), "visits", ["start", "id"], unique=False)
    op.create_table(
        "access_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("lock_id", sa.Text(), nullable=False),
        sa.Column("lock_name", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("is_refresh", sa.Boolean(), nullable=False),
        sa.Column("valid_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_to", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_valid_to", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "revocation_reason",
            sa.Enum(
                "expired",
                "replaced",
                "issuance_failed",
                "missing_from_lock",
                "visit_cancelled",
                "visit_no_show",
                "visit_moved",
                "visit_deleted",
                "assignment_closed",
                "lock_changed",
                "agent_suspended",
                "password_changed",
                "session_ended",
                "account_deleted",
                name="revocation_reason",
            ),
            nullable=True,
        ),
        sa.Column("lock_sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lock_sync_version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(revoked_at IS NULL) = (revocation_reason IS NULL)",
            name=op.f("ck_access_codes_revocation_has_reason"),
        ),
        sa.CheckConstraint(
            "issued_at IS NULL OR confirmed_valid_to IS NOT NULL",
            name=op.f("ck_access_codes_issued_is_confirmed"),
        ),
        sa.CheckConstraint("valid_from < valid_to", name=op.f("ck_access_codes_window_order")),
        sa.CheckConstraint(
            "visit_id IS NOT NULL OR revoked_at IS NOT NULL", name=op.f("ck_access_codes_unrevoked_has_visit")
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], name=op.f("fk_access_codes_agent_id")),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], name=op.f("fk_access_codes_property_id")),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_access_codes_visit_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_codes")),
    )
    op.create_index(op.f("ix_access_codes_agent_id"), "access_codes", ["agent_id"], unique=False)
    op.create_index(op.f("ix_access_codes_created_at_id"), "access_codes", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_access_codes_lock_sync_pending",
        "access_codes",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("lock_sync_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_access_codes_property_id_created_at_id"),
        "access_codes",
        ["property_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_access_codes_valid_to"),
        "access_codes",
        ["valid_to"],
        unique=False,
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.create_index(op.f("ix_access_codes_visit_id"), "access_codes", ["visit_id"], unique=False)
    op.create_index(
        "uq_access_codes_issued_visit_id",
        "access_codes",
        ["visit_id"],
        unique=True,
        postgresql_where=sa.text("issued_at IS NOT NULL AND revoked_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("access_codes")
    op.drop_table("visits")
    op.drop_table("deleted_visits")
    op.execute("DROP TYPE revocation_reason, visit_outcome, visit_status")
