"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalogue_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "payment", "giftCard", "topUp", name="rewardtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("value_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("xp_cost", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_items")),
    )
    op.create_table(
        "closed_weeks",
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("week_start", name=op.f("pk_closed_weeks")),
    )
    op.create_table(
        "email_codes",
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "registration",
                "passwordReset",
                "deletion",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_digest", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "email_verifications",
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "registration",
                "passwordReset",
                "deletion",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_email_verifications")),
    )
    op.create_table(
        "failed_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("password", "code", name="attemptkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_attempts")),
    )
    op.create_index(
        op.f("ix_failed_attempts_email_digest"), "failed_attempts", ["email_digest"], unique=False
    )
    op.create_table(
        "games",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("xp_per_minute", sa.Integer(), nullable=False),
        sa.Column("daily_xp_cap", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
    )
    op.create_table(
        "hourly_totals",
        sa.Column("hour_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_xp", sa.BigInteger(), nullable=False),
        sa.Column("redeemed_xp", sa.BigInteger(), nullable=False),
        sa.Column("net_xp", sa.BigInteger(), nullable=False),
        sa.Column("active_player_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("hour_start", name=op.f("pk_hourly_totals")),
    )
    op.create_table(
        "score_buckets",
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("xp_earned", sa.Integer(), nullable=False),
        sa.Column("cumulative_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("week_start", "xp_earned", name=op.f("pk_score_buckets")),
    )
    op.create_table(
        "series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("content_table", sa.Text(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum("daily", "weekly", name="frequency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("next_terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("next_opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_stopped", sa.Boolean(), nullable=False),
        sa.Column("seed_key", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_series")),
        sa.UniqueConstraint("seed_key", name=op.f("uq_series_seed_key")),
    )
    op.create_table(
        "totals_refreshes",
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("refreshed_at", name=op.f("pk_totals_refreshes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("display_name_key", sa.Text(), nullable=True),
        sa.Column(
            "avatar_key",
            sa.Enum(
                "avatar-01",
                "avatar-02",
                "avatar-03",
                "avatar-04",
                "avatar-05",
                "avatar-06",
                "avatar-07",
                "avatar-08",
                "avatar-09",
                "avatar-10",
                "avatar-11",
                "avatar-12",
                name="avatarkey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("player", "operator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "suspended",
                "deletionPending",
                "erased",
                name="userstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("referral_code", sa.Text(), nullable=True),
        sa.Column("referred_by_id", sa.Uuid(), nullable=True),
        sa.Column("xp_balance", sa.BigInteger(), nullable=False),
        sa.Column("ticket_balance", sa.BigInteger(), nullable=False),
        sa.Column("streak_day", sa.Integer(), nullable=False),
        sa.Column("last_streak_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erases_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "ticket_balance >= 0", name=op.f("ck_users_ticket_balance_not_negative")
        ),
        sa.CheckConstraint("xp_balance >= 0", name=op.f("ck_users_xp_balance_not_negative")),
        sa.ForeignKeyConstraint(
            ["referred_by_id"], ["users.id"], name=op.f("fk_users_referred_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("display_name_key", name=op.f("uq_users_display_name_key")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_users_referral_code")),
    )
    op.create_index(op.f("ix_users_created_at"), "users", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_users_display_name_key"),
        "users",
        ["display_name_key"],
        unique=False,
        postgresql_ops={"display_name_key": "text_pattern_ops"},
    )
    op.create_index(op.f("ix_users_erases_at"), "users", ["erases_at"], unique=False)
    op.create_index(
        "ix_users_operators",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("role = 'operator'"),
    )
    op.create_table(
        "arenas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "opens_at",
            sa.DateTime(timezone=True),
            sa.Computed("timezone('UTC', week_start::timestamp)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "closes_at",
            sa.DateTime(timezone=True),
            sa.Computed("timezone('UTC', (week_start + 7)::timestamp)", persisted=True),
            nullable=False,
        ),
        sa.Column("team_size", sa.Integer(), nullable=False),
        sa.Column("team_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["series_id"], ["series.id"], name=op.f("fk_arenas_series_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_arenas")),
        sa.UniqueConstraint(
            "series_id", "period_start", name=op.f("uq_arenas_series_id_period_start")
        ),
    )
    op.create_index(op.f("ix_arenas_week_start"), "arenas", ["week_start"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_audit_entries_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False
    )
    op.create_table(
        "device_links",
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_links_user_id")),
        sa.PrimaryKeyConstraint("device_id", "user_id", name=op.f("pk_device_links")),
    )
    op.create_index(op.f("ix_device_links_user_id"), "device_links", ["user_id"], unique=False)
    op.create_table(
        "draws",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("prize_title", sa.Text(), nullable=False),
        sa.Column("prize_xp", sa.Integer(), nullable=True),
        sa.Column("prize_tickets", sa.Integer(), nullable=True),
        sa.Column("ticket_cost", sa.Integer(), nullable=False),
        sa.Column("max_entries_per_user", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "closed",
                "drawn",
                "cancelled",
                name="drawstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_cancelled",
            sa.Boolean(),
            sa.Computed("state = 'cancelled'", persisted=True),
            nullable=False,
        ),
        sa.Column("seed", sa.LargeBinary(), nullable=False),
        sa.Column("total_entry_count", sa.BigInteger(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("winning_number", sa.BigInteger(), nullable=True),
        sa.Column("winner_id", sa.Uuid(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["series_id"], ["series.id"], name=op.f("fk_draws_series_id")),
        sa.ForeignKeyConstraint(["winner_id"], ["users.id"], name=op.f("fk_draws_winner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draws")),
        sa.UniqueConstraint(
            "series_id", "period_start", name=op.f("uq_draws_series_id_period_start")
        ),
    )
    op.create_index(op.f("ix_draws_ended_at_id"), "draws", ["ended_at", "id"], unique=False)
    op.create_table(
        "drops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum("xp", "ticket", name="currency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("remaining", sa.Integer(), nullable=False),
        sa.Column("is_expired", sa.Boolean(), nullable=False),
        sa.Column("broadcast_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_broadcast_pending", sa.Boolean(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "remaining BETWEEN 0 AND quantity", name=op.f("ck_drops_remaining_within_quantity")
        ),
        sa.ForeignKeyConstraint(["series_id"], ["series.id"], name=op.f("fk_drops_series_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drops")),
        sa.UniqueConstraint(
            "series_id", "period_start", name=op.f("uq_drops_series_id_period_start")
        ),
    )
    op.create_index(
        "ix_drops_unexpired",
        "drops",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_expired"),
    )
    op.create_table(
        "final_ranks",
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("xp_earned", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_final_ranks_user_id")),
        sa.PrimaryKeyConstraint("week_start", "rank", name=op.f("pk_final_ranks")),
    )
    op.create_table(
        "game_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("xp_per_minute", sa.Integer(), nullable=False),
        sa.Column("daily_xp_cap", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("played_seconds", sa.Integer(), nullable=False),
        sa.Column("counted_seconds", sa.Integer(), nullable=False),
        sa.Column("score", sa.BigInteger(), nullable=False),
        sa.Column("is_personal_best", sa.Boolean(), nullable=False),
        sa.Column("xp_granted", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["game_id"], ["games.id"], name=op.f("fk_game_sessions_game_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_game_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_game_sessions")),
    )
    op.create_index(
        op.f("ix_game_sessions_user_id_game_id_score"),
        "game_sessions",
        ["user_id", "game_id", "score"],
        unique=False,
    )
    op.create_index(
        op.f("ix_game_sessions_user_id_game_id_started_at"),
        "game_sessions",
        ["user_id", "game_id", "started_at"],
        unique=False,
    )
    op.create_index(
        "uq_game_sessions_running",
        "game_sessions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("result_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum("xp", "ticket", name="currency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("balance_after", sa.BigInteger(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "game",
                "task",
                "mining",
                "streak",
                "drop",
                "draw",
                "arena",
                "referral",
                "referralPerk",
                "redemption",
                "refund",
                "adjustment",
                name="ledgersource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("event_key", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_ledger_entries_amount_not_zero")),
        sa.CheckConstraint(
            "balance_after >= 0", name=op.f("ck_ledger_entries_balance_after_not_negative")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint(
            "user_id",
            "currency",
            "event_key",
            name=op.f("uq_ledger_entries_user_id_currency_event_key"),
        ),
    )
    op.create_index(
        op.f("ix_ledger_entries_created_at"), "ledger_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_ledger_entries_user_id_created_at_sequence_number"),
        "ledger_entries",
        ["user_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "mining_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rate_per_hour", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "running", "claimable", "claimed", name="miningstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mining_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mining_sessions")),
    )
    op.create_index(
        "ix_mining_sessions_running",
        "mining_sessions",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("state = 'running'"),
    )
    op.create_index(
        "uq_mining_sessions_unclaimed",
        "mining_sessions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("claimed_at IS NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "drawResult",
                "redemptionChanged",
                "ticketReply",
                "referralBonus",
                "weeklyReward",
                "operatorRedemption",
                "operatorTicket",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_operator_ref_id",
        "notifications",
        ["ref_id"],
        unique=False,
        postgresql_where=sa.text("kind IN ('operatorRedemption', 'operatorTicket')"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sequence_number"),
        "notifications",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "pinned_goals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["catalogue_items.id"], name=op.f("fk_pinned_goals_item_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pinned_goals_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pinned_goals")),
    )
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column(
            "destination_key",
            sa.Text(collation="C"),
            sa.Computed("lower(destination)", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "paid",
                "rejected",
                "cancelled",
                name="redemptionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("encrypted_reference", sa.Text(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "payment", "giftCard", "topUp", name="rewardtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("value_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("xp_cost", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["catalogue_items.id"], name=op.f("fk_redemptions_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_redemptions_operator_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
    )
    op.create_index(
        op.f("ix_redemptions_closed_at_sequence_number"),
        "redemptions",
        ["closed_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_redemptions_destination_key"), "redemptions", ["destination_key"], unique=False
    )
    op.create_index(
        "ix_redemptions_open",
        "redemptions",
        ["sequence_number"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_redemptions_user_id_sequence_number"),
        "redemptions",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "uq_redemptions_pending",
        "redemptions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "referrals",
        sa.Column("referee_id", sa.Uuid(), nullable=False),
        sa.Column("referrer_id", sa.Uuid(), nullable=False),
        sa.Column("progress_xp", sa.Integer(), nullable=False),
        sa.Column("referrer_xp", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["referee_id"], ["users.id"], name=op.f("fk_referrals_referee_id")),
        sa.ForeignKeyConstraint(
            ["referrer_id"], ["users.id"], name=op.f("fk_referrals_referrer_id")
        ),
        sa.PrimaryKeyConstraint("referee_id", name=op.f("pk_referrals")),
    )
    op.create_index(
        op.f("ix_referrals_referrer_id_created_at_referee_id"),
        "referrals",
        ["referrer_id", "created_at", "referee_id"],
        unique=False,
    )
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sign_ins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_ins")),
    )
    op.create_index(op.f("ix_sign_ins_refreshed_at"), "sign_ins", ["refreshed_at"], unique=False)
    op.create_index(op.f("ix_sign_ins_user_id"), "sign_ins", ["user_id"], unique=False)
    op.create_table(
        "status_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "suspended",
                "deletionPending",
                "erased",
                name="userstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("fk_status_changes_operator_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_status_changes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_changes")),
    )
    op.create_index(op.f("ix_status_changes_user_id"), "status_changes", ["user_id"], unique=False)
    op.create_table(
        "task_activities",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "playMinutes",
                "mineOnce",
                "enterDraw",
                "share",
                name="taskkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("missed_task_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_task_activities_user_id")),
        sa.PrimaryKeyConstraint("user_id", "day", "kind", name=op.f("pk_task_activities")),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "playMinutes",
                "mineOnce",
                "enterDraw",
                "share",
                name="taskkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("xp_reward", sa.Integer(), nullable=False),
        sa.Column("ticket_reward", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "opens_at",
            sa.DateTime(timezone=True),
            sa.Computed("timezone('UTC', date::timestamp)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "closes_at",
            sa.DateTime(timezone=True),
            sa.Computed("timezone('UTC', (date + 1)::timestamp)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.CheckConstraint("target > 0", name=op.f("ck_tasks_target_positive")),
        sa.CheckConstraint("ticket_reward >= 0", name=op.f("ck_tasks_ticket_reward_not_negative")),
        sa.CheckConstraint("xp_reward > 0", name=op.f("ck_tasks_xp_reward_positive")),
        sa.ForeignKeyConstraint(["series_id"], ["series.id"], name=op.f("fk_tasks_series_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint(
            "series_id", "period_start", name=op.f("uq_tasks_series_id_period_start")
        ),
    )
    op.create_index(op.f("ix_tasks_date"), "tasks", ["date"], unique=False)
    op.create_table(
        "weekly_rewards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("player_rank", sa.Integer(), nullable=True),
        sa.Column("player_xp", sa.Integer(), nullable=False),
        sa.Column("team_xp", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_weekly_rewards_user_id")),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("pk_weekly_rewards")),
    )
    op.create_table(
        "weekly_scores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("xp_earned", sa.Integer(), nullable=False),
        sa.Column("reached_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_weekly_scores_user_id")),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("pk_weekly_scores")),
    )
    op.create_index(
        "ix_weekly_scores_player_order",
        "weekly_scores",
        ["week_start", sa.literal_column("xp_earned DESC"), "reached_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "adjustment_reasons",
        sa.Column("ledger_entry_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ledger_entry_id"],
            ["ledger_entries.id"],
            name=op.f("fk_adjustment_reasons_ledger_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_adjustment_reasons_user_id")
        ),
        sa.PrimaryKeyConstraint("ledger_entry_id", name=op.f("pk_adjustment_reasons")),
    )
    op.create_index(
        op.f("ix_adjustment_reasons_user_id"), "adjustment_reasons", ["user_id"], unique=False
    )
    op.create_table(
        "draw_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("draw_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("is_settled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["draw_id"], ["draws.id"], name=op.f("fk_draw_entries_draw_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_draw_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draw_entries")),
        sa.UniqueConstraint("user_id", "draw_id", name=op.f("uq_draw_entries_user_id_draw_id")),
    )
    op.create_index(
        "ix_draw_entries_unsettled",
        "draw_entries",
        ["draw_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_settled"),
    )
    op.create_table(
        "draw_number_ranges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("draw_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("first_number", sa.BigInteger(), nullable=False),
        sa.Column("last_number", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "first_number BETWEEN 1 AND last_number",
            name=op.f("ck_draw_number_ranges_numbers_ascending"),
        ),
        sa.ForeignKeyConstraint(
            ["draw_id"], ["draws.id"], name=op.f("fk_draw_number_ranges_draw_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_draw_number_ranges_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draw_number_ranges")),
        sa.UniqueConstraint(
            "draw_id", "first_number", name=op.f("uq_draw_number_ranges_draw_id_first_number")
        ),
    )
    op.create_index(
        op.f("ix_draw_number_ranges_user_id_draw_id_first_number"),
        "draw_number_ranges",
        ["user_id", "draw_id", "first_number"],
        unique=False,
    )
    op.create_table(
        "drop_claims",
        sa.Column("drop_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["drop_id"], ["drops.id"], name=op.f("fk_drop_claims_drop_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_drop_claims_user_id")),
        sa.PrimaryKeyConstraint("drop_id", "user_id", name=op.f("pk_drop_claims")),
    )
    op.create_table(
        "task_claims",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_task_claims_task_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_task_claims_user_id")),
        sa.PrimaryKeyConstraint("task_id", "user_id", name=op.f("pk_task_claims")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("arena_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("named_by_id", sa.Uuid(), nullable=True),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("seniority", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["arena_id"], ["arenas.id"], name=op.f("fk_teams_arena_id")),
        sa.ForeignKeyConstraint(["named_by_id"], ["users.id"], name=op.f("fk_teams_named_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("arena_id", "name_key", name=op.f("uq_teams_arena_id_name_key")),
    )
    op.create_index(
        op.f("ix_teams_arena_id_member_count_seniority"),
        "teams",
        ["arena_id", "member_count", "seniority"],
        unique=False,
    )
    op.create_index(op.f("ix_teams_named_by_id"), "teams", ["named_by_id"], unique=False)
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "account",
                "rewards",
                "redemption",
                "other",
                name="ticketcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "answered", "closed", name="ticketstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("ledger_entry_id", sa.Uuid(), nullable=True),
        sa.Column("redemption_id", sa.Uuid(), nullable=True),
        sa.Column("reported_user_id", sa.Uuid(), nullable=True),
        sa.Column("reported_team_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(ledger_entry_id, redemption_id, reported_user_id, reported_team_id) <= 1",
            name=op.f("ck_support_tickets_at_most_one_link"),
        ),
        sa.ForeignKeyConstraint(
            ["ledger_entry_id"],
            ["ledger_entries.id"],
            name=op.f("fk_support_tickets_ledger_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["redemption_id"], ["redemptions.id"], name=op.f("fk_support_tickets_redemption_id")
        ),
        sa.ForeignKeyConstraint(
            ["reported_team_id"], ["teams.id"], name=op.f("fk_support_tickets_reported_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_support_tickets_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
    )
    op.create_index(
        op.f("ix_support_tickets_state_state_changed_at_id"),
        "support_tickets",
        ["state", "state_changed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_tickets_user_id_updated_at_id"),
        "support_tickets",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "team_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("arena_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["arena_id"], ["arenas.id"], name=op.f("fk_team_members_arena_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_team_members_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_team_members_user_id")),
        sa.PrimaryKeyConstraint("user_id", "arena_id", name=op.f("pk_team_members")),
    )
    op.create_index(op.f("ix_team_members_arena_id"), "team_members", ["arena_id"], unique=False)
    op.create_index(op.f("ix_team_members_team_id"), "team_members", ["team_id"], unique=False)
    op.create_table(
        "team_standings",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("arena_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.BigInteger(), nullable=False),
        sa.Column("seniority", sa.Integer(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["arena_id"], ["arenas.id"], name=op.f("fk_team_standings_arena_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_team_standings_team_id")),
        sa.PrimaryKeyConstraint("team_id", name=op.f("pk_team_standings")),
        postgresql_with={"fillfactor": 45},
    )
    op.create_index(
        op.f("ix_team_standings_arena_id_score_seniority"),
        "team_standings",
        ["arena_id", "score", "seniority"],
        unique=False,
    )
    op.create_table(
        "ticket_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column(
            "author_role",
            sa.Enum("player", "operator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_tickets.id"],
            name=op.f("fk_ticket_messages_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_messages")),
    )
    op.create_index(
        op.f("ix_ticket_messages_ticket_id_sequence_number"),
        "ticket_messages",
        ["ticket_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_ticket_messages_ticket_id_sequence_number"), table_name="ticket_messages"
    )
    op.drop_table("ticket_messages")
    op.drop_index(op.f("ix_team_standings_arena_id_score_seniority"), table_name="team_standings")
    op.drop_table("team_standings")
    op.drop_index(op.f("ix_team_members_team_id"), table_name="team_members")
    op.drop_index(op.f("ix_team_members_arena_id"), table_name="team_members")
    op.drop_table("team_members")
    op.drop_index(op.f("ix_support_tickets_user_id_updated_at_id"), table_name="support_tickets")
    op.drop_index(
        op.f("ix_support_tickets_state_state_changed_at_id"), table_name="support_tickets"
    )
    op.drop_table("support_tickets")
    op.drop_index(op.f("ix_teams_named_by_id"), table_name="teams")
    op.drop_index(op.f("ix_teams_arena_id_member_count_seniority"), table_name="teams")
    op.drop_table("teams")
    op.drop_table("task_claims")
    op.drop_table("drop_claims")
    op.drop_index(
        op.f("ix_draw_number_ranges_user_id_draw_id_first_number"), table_name="draw_number_ranges"
    )
    op.drop_table("draw_number_ranges")
    op.drop_index(
        "ix_draw_entries_unsettled",
        table_name="draw_entries",
        postgresql_where=sa.text("NOT is_settled"),
    )
    op.drop_table("draw_entries")
    op.drop_index(op.f("ix_adjustment_reasons_user_id"), table_name="adjustment_reasons")
    op.drop_table("adjustment_reasons")
    op.drop_index("ix_weekly_scores_player_order", table_name="weekly_scores")
    op.drop_table("weekly_scores")
    op.drop_table("weekly_rewards")
    op.drop_index(op.f("ix_tasks_date"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_table("task_activities")
    op.drop_index(op.f("ix_status_changes_user_id"), table_name="status_changes")
    op.drop_table("status_changes")
    op.drop_index(op.f("ix_sign_ins_user_id"), table_name="sign_ins")
    op.drop_index(op.f("ix_sign_ins_refreshed_at"), table_name="sign_ins")
    op.drop_table("sign_ins")
    op.drop_index(op.f("ix_referrals_referrer_id_created_at_referee_id"), table_name="referrals")
    op.drop_table("referrals")
    op.drop_index(
        "uq_redemptions_pending",
        table_name="redemptions",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_index(op.f("ix_redemptions_user_id_sequence_number"), table_name="redemptions")
    op.drop_index(
        "ix_redemptions_open",
        table_name="redemptions",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_redemptions_destination_key"), table_name="redemptions")
    op.drop_index(op.f("ix_redemptions_closed_at_sequence_number"), table_name="redemptions")
    op.drop_table("redemptions")
    op.drop_table("pinned_goals")
    op.drop_index(op.f("ix_notifications_user_id_sequence_number"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(
        "ix_notifications_operator_ref_id",
        table_name="notifications",
        postgresql_where=sa.text("kind IN ('operatorRedemption', 'operatorTicket')"),
    )
    op.drop_table("notifications")
    op.drop_index(
        "uq_mining_sessions_unclaimed",
        table_name="mining_sessions",
        postgresql_where=sa.text("claimed_at IS NULL"),
    )
    op.drop_index(
        "ix_mining_sessions_running",
        table_name="mining_sessions",
        postgresql_where=sa.text("state = 'running'"),
    )
    op.drop_table("mining_sessions")
    op.drop_index(
        op.f("ix_ledger_entries_user_id_created_at_sequence_number"), table_name="ledger_entries"
    )
    op.drop_index(op.f("ix_ledger_entries_created_at"), table_name="ledger_entries")
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(
        "uq_game_sessions_running",
        table_name="game_sessions",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index(op.f("ix_game_sessions_user_id_game_id_started_at"), table_name="game_sessions")
    op.drop_index(op.f("ix_game_sessions_user_id_game_id_score"), table_name="game_sessions")
    op.drop_table("game_sessions")
    op.drop_table("final_ranks")
    op.drop_index(
        "ix_drops_unexpired", table_name="drops", postgresql_where=sa.text("NOT is_expired")
    )
    op.drop_table("drops")
    op.drop_index(op.f("ix_draws_ended_at_id"), table_name="draws")
    op.drop_table("draws")
    op.drop_index(op.f("ix_device_links_user_id"), table_name="device_links")
    op.drop_table("device_links")
    op.drop_index(op.f("ix_audit_entries_target_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_arenas_week_start"), table_name="arenas")
    op.drop_table("arenas")
    op.drop_index(
        "ix_users_operators", table_name="users", postgresql_where=sa.text("role = 'operator'")
    )
    op.drop_index(op.f("ix_users_erases_at"), table_name="users")
    op.drop_index(
        op.f("ix_users_display_name_key"),
        table_name="users",
        postgresql_ops={"display_name_key": "text_pattern_ops"},
    )
    op.drop_index(op.f("ix_users_created_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("totals_refreshes")
    op.drop_table("series")
    op.drop_table("score_buckets")
    op.drop_table("hourly_totals")
    op.drop_table("games")
    op.drop_index(op.f("ix_failed_attempts_email_digest"), table_name="failed_attempts")
    op.drop_table("failed_attempts")
    op.drop_table("email_verifications")
    op.drop_table("email_codes")
    op.drop_table("closed_weeks")
    op.drop_table("catalogue_items")
