"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_index(op.f("ix_attempt_counters_expires_at"), "attempt_counters", ["expires_at"], unique=False)
    op.create_table(
        "bounce_cursors",
        sa.Column("mailbox", sa.Text(), nullable=False),
        sa.Column("uid_validity", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("last_uid", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("mailbox", name=op.f("pk_bounce_cursors")),
    )
    op.create_table(
        "forecast_days",
        sa.Column("area_code", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("high", sa.Integer(), nullable=True),
        sa.Column("low", sa.Integer(), nullable=True),
        sa.Column("rain_pct", sa.Integer(), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("area_code", "date", name=op.f("pk_forecast_days")),
    )
    op.create_table(
        "news_feeds",
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_news_feeds")),
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("signup", "password_reset", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("prefecture", sa.Text(), nullable=True),
        sa.Column("forecast_area", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("reply_to", sa.Text(), nullable=True),
        sa.Column(
            "language", sa.Enum("ja", "en", name="language", native_enum=False, length=40), nullable=False
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("kiosk_pin_hash", sa.Text(), nullable=False),
        sa.Column("points_per_arrival", sa.Integer(), nullable=False),
        sa.Column("notify_arrive", sa.Boolean(), nullable=False),
        sa.Column("notify_leave", sa.Boolean(), nullable=False),
        sa.Column("dup_window_min", sa.Integer(), nullable=False),
        sa.Column("late_alert_minutes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["operators.id"], name=op.f("fk_schools_owner_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_schools_owner_user_id")),
    )
    op.create_table(
        "alerts",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "mail_failed", "mail_bounced", "student_late", name="alertcode", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("student_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_alerts_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("school_id", "code", name=op.f("pk_alerts")),
    )
    op.create_table(
        "kiosk_contacts",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_kiosk_contacts_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("school_id", name=op.f("pk_kiosk_contacts")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "arrival",
                "departure",
                "broadcast",
                "praise",
                "test",
                "correction",
                "alert",
                name="messagekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("student_id", sa.Uuid(), nullable=True),
        sa.Column("student_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_messages_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_school_id_created_at_id"),
        "messages",
        ["school_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_school_id_event_id"), "messages", ["school_id", "event_id"], unique=False
    )
    op.create_index(
        op.f("ix_messages_school_id_kind_created_at_id"),
        "messages",
        ["school_id", "kind", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "processed_requests",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_processed_requests_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("school_id", "id", name=op.f("pk_processed_requests")),
    )
    op.create_table(
        "promotions",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("promoted_count", sa.Integer(), nullable=False),
        sa.Column("deactivated_count", sa.Integer(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_promotions_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("school_id", "id", name=op.f("pk_promotions")),
    )
    op.create_table(
        "schedule_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(), nullable=False),
        sa.Column("end", sa.DateTime(), nullable=False),
        sa.Column("all_day", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("category", sa.Text(), server_default="", nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("closed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("series_index", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint('"end" >= start', name=op.f("ck_schedule_items_end_not_before_start")),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_schedule_items_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_items")),
    )
    op.create_index(
        op.f("ix_schedule_items_school_id_end"), "schedule_items", ["school_id", "end"], unique=False
    )
    op.create_index(op.f("ix_schedule_items_series_id"), "schedule_items", ["series_id"], unique=False)
    op.create_table(
        "students",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("student_no", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("reading", sa.Text(), server_default="", nullable=False),
        sa.Column("grade", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.Column(
            "expected_days", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("points_total", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "last_event_type",
            sa.Enum("arrive", "leave", name="eventtype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_students_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_students")),
        sa.UniqueConstraint("school_id", "student_no", name=op.f("uq_students_school_id_student_no")),
    )
    op.create_index(
        op.f("ix_students_school_id_name_key"), "students", ["school_id", "name_key"], unique=False
    )
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "arrival",
                "departure",
                "broadcast",
                "praise",
                "schedule",
                name="templatecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("built_in", sa.Boolean(), nullable=False),
        sa.Column("in_use", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_templates_school_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(op.f("ix_templates_school_id"), "templates", ["school_id"], unique=False)
    op.create_index(
        "uq_templates_in_use",
        "templates",
        ["school_id", "category"],
        unique=True,
        postgresql_where=sa.text("in_use"),
    )
    op.create_table(
        "absences",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_absences_school_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_absences_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("school_id", "day", "student_id", name=op.f("pk_absences")),
    )
    op.create_index(op.f("ix_absences_student_id"), "absences", ["student_id"], unique=False)
    op.create_table(
        "attendance_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("arrive", "leave", name="eventtype", native_enum=False, length=40), nullable=False
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "source",
            sa.Enum("kiosk", "manual", "import", name="eventsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_attendance_events_school_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_attendance_events_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_events")),
    )
    op.create_index(
        op.f("ix_attendance_events_school_id_at_id"),
        "attendance_events",
        ["school_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_events_student_id_at_id"),
        "attendance_events",
        ["student_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("guardian_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("guardian_name", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=True),
        sa.Column("student_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "failed",
                "bounced",
                "sent",
                "cancelled",
                name="deliverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "cause",
            sa.Enum(
                "connection_failed",
                "timeout",
                "tls_failed",
                "authentication_failed",
                "relay_busy",
                "relay_refused",
                "unknown_recipient",
                "mailbox_full",
                "blocked",
                "undeliverable",
                "guardian_removed",
                "opted_out",
                "event_corrected",
                "student_arrived",
                "cancelled_by_operator",
                name="deliverycause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("attempts", sa.Integer(), server_default="0", nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claimed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_late", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_deliveries_message_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(
        op.f("ix_deliveries_claimed_until"),
        "deliveries",
        ["claimed_until"],
        unique=False,
        postgresql_where=sa.text("claimed_until IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_deliveries_message_id_position"), "deliveries", ["message_id", "position"], unique=True
    )
    op.create_index(
        "ix_deliveries_queue",
        "deliveries",
        ["priority", "occurred_at", "position"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_deliveries_retry_at"),
        "deliveries",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_deliveries_sent_at"),
        "deliveries",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NOT NULL"),
    )
    op.create_index(
        "ix_deliveries_unsent",
        "deliveries",
        ["school_id", "status", "message_id"],
        unique=False,
        postgresql_where=sa.text("status <> 'sent'"),
    )
    op.create_table(
        "guardians",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), server_default="0", nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("relation", sa.Text(), nullable=True),
        sa.Column("notify", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("bounced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_guardians_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guardians")),
    )
    op.create_index(
        "ix_guardians_bounced",
        "guardians",
        ["student_id"],
        unique=False,
        postgresql_where=sa.text("bounced_at IS NOT NULL"),
    )
    op.create_index(
        "ix_guardians_lower_email", "guardians", [sa.literal_column("lower(email)")], unique=False
    )
    op.create_index(op.f("ix_guardians_student_id"), "guardians", ["student_id"], unique=False)
    op.create_table(
        "late_notices",
        sa.Column("guardians_mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_late_notices_school_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_late_notices_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("school_id", "day", "student_id", name=op.f("pk_late_notices")),
    )
    op.create_index(op.f("ix_late_notices_student_id"), "late_notices", ["student_id"], unique=False)
    op.create_table(
        "point_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("auto", "manual", "import", name="pointkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0 AND abs(amount) <= 1000", name=op.f("ck_point_entries_amount_range")),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["attendance_events.id"],
            name=op.f("fk_point_entries_event_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_point_entries_school_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_point_entries_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_entries")),
        sa.UniqueConstraint("event_id", name=op.f("uq_point_entries_event_id")),
    )
    op.create_index(op.f("ix_point_entries_school_id_at"), "point_entries", ["school_id", "at"], unique=False)
    op.create_index(
        op.f("ix_point_entries_student_id_at_id"),
        "point_entries",
        ["student_id", "at", "id"],
        unique=False,
        postgresql_include=["amount"],
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_point_entries_student_id_at_id"), table_name="point_entries", postgresql_include=["amount"]
    )
    op.drop_index(op.f("ix_point_entries_school_id_at"), table_name="point_entries")
    op.drop_table("point_entries")
    op.drop_index(op.f("ix_late_notices_student_id"), table_name="late_notices")
    op.drop_table("late_notices")
    op.drop_index(op.f("ix_guardians_student_id"), table_name="guardians")
    op.drop_index("ix_guardians_lower_email", table_name="guardians")
    op.drop_index(
        "ix_guardians_bounced", table_name="guardians", postgresql_where=sa.text("bounced_at IS NOT NULL")
    )
    op.drop_table("guardians")
    op.drop_index(
        "ix_deliveries_unsent", table_name="deliveries", postgresql_where=sa.text("status <> 'sent'")
    )
    op.drop_index(
        op.f("ix_deliveries_sent_at"),
        table_name="deliveries",
        postgresql_where=sa.text("sent_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_deliveries_retry_at"),
        table_name="deliveries",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_deliveries_queue", table_name="deliveries", postgresql_where=sa.text("status = 'queued'")
    )
    op.drop_index(op.f("ix_deliveries_message_id_position"), table_name="deliveries")
    op.drop_index(
        op.f("ix_deliveries_claimed_until"),
        table_name="deliveries",
        postgresql_where=sa.text("claimed_until IS NOT NULL"),
    )
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_attendance_events_student_id_at_id"), table_name="attendance_events")
    op.drop_index(op.f("ix_attendance_events_school_id_at_id"), table_name="attendance_events")
    op.drop_table("attendance_events")
    op.drop_index(op.f("ix_absences_student_id"), table_name="absences")
    op.drop_table("absences")
    op.drop_index("uq_templates_in_use", table_name="templates", postgresql_where=sa.text("in_use"))
    op.drop_index(op.f("ix_templates_school_id"), table_name="templates")
    op.drop_table("templates")
    op.drop_index(op.f("ix_students_school_id_name_key"), table_name="students")
    op.drop_table("students")
    op.drop_index(op.f("ix_schedule_items_series_id"), table_name="schedule_items")
    op.drop_index(op.f("ix_schedule_items_school_id_end"), table_name="schedule_items")
    op.drop_table("schedule_items")
    op.drop_table("promotions")
    op.drop_table("processed_requests")
    op.drop_index(op.f("ix_messages_school_id_kind_created_at_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_school_id_event_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_school_id_created_at_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("kiosk_contacts")
    op.drop_table("alerts")
    op.drop_table("schools")
    op.drop_table("verification_codes")
    op.drop_table("operators")
    op.drop_table("news_feeds")
    op.drop_table("forecast_days")
    op.drop_table("bounce_cursors")
    op.drop_index(op.f("ix_attempt_counters_expires_at"), table_name="attempt_counters")
    op.drop_table("attempt_counters")
