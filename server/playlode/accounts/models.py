from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class Role(StrEnum):
    PLAYER = "player"
    OPERATOR = "operator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETION_PENDING = "deletionPending"
    ERASED = "erased"


DELETED_STATUSES = (UserStatus.DELETION_PENDING, UserStatus.ERASED)


class AvatarKey(StrEnum):
    AVATAR_01 = "avatar-01"
    AVATAR_02 = "avatar-02"
    AVATAR_03 = "avatar-03"
    AVATAR_04 = "avatar-04"
    AVATAR_05 = "avatar-05"
    AVATAR_06 = "avatar-06"
    AVATAR_07 = "avatar-07"
    AVATAR_08 = "avatar-08"
    AVATAR_09 = "avatar-09"
    AVATAR_10 = "avatar-10"
    AVATAR_11 = "avatar-11"
    AVATAR_12 = "avatar-12"


class CodePurpose(StrEnum):
    REGISTRATION = "registration"
    PASSWORD_RESET = "passwordReset"
    DELETION = "deletion"


class AttemptKind(StrEnum):
    PASSWORD = "password"
    CODE = "code"


class User(Base):
    """An account. Its personal columns are null only after erasure."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("xp_balance >= 0", name="xp_balance_not_negative"),
        CheckConstraint("ticket_balance >= 0", name="ticket_balance_not_negative"),
        Index(None, "display_name_key", postgresql_ops={"display_name_key": "text_pattern_ops"}),
        Index("ix_users_operators", "id", postgresql_where=text("role = 'operator'")),
    )

    id: Mapped[UuidPrimaryKey]
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    """The comparison key of `email`: see `get_email_key`."""
    email: Mapped[str | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    display_name_key: Mapped[str | None] = mapped_column(unique=True)
    avatar_key: Mapped[AvatarKey]
    role: Mapped[Role] = mapped_column(default=Role.PLAYER)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    suspension_reason: Mapped[str | None]
    referral_code: Mapped[str | None] = mapped_column(unique=True)
    referred_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    xp_balance: Mapped[int] = mapped_column(BigInteger, default=0)
    ticket_balance: Mapped[int] = mapped_column(BigInteger, default=0)
    streak_day: Mapped[int] = mapped_column(default=0)
    last_streak_date: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    """Also when the user accepted the terms and declared being 18 or older."""
    erases_at: Mapped[datetime | None] = mapped_column(index=True)


class StatusChange(Base):
    """An operator's suspension or restoration of a user. `reason` is personal."""

    __tablename__ = "status_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[UserStatus]
    reason: Mapped[str]
    created_at: Mapped[datetime]


class DeviceLink(Base):
    __tablename__ = "device_links"

    device_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]


class SignIn(Base):
    """One chain of refresh tokens. Deleting the row ends the sign-in."""

    __tablename__ = "sign_ins"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_id: Mapped[str]
    refresh_generation: Mapped[int]
    refreshed_at: Mapped[datetime] = mapped_column(index=True)
    """Real time, like the expiry of the tokens."""


class EmailCode(Base):
    """The newest code that was sent to an address for a purpose."""

    __tablename__ = "email_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    is_used: Mapped[bool]
    created_at: Mapped[datetime]


class EmailVerification(Base):
    """Single-use proof that the holder of a token entered the code sent to an address."""

    __tablename__ = "email_verifications"

    token_digest: Mapped[str] = mapped_column(primary_key=True)
    email_digest: Mapped[str]
    purpose: Mapped[CodePurpose]
    created_at: Mapped[datetime]


class FailedAttempt(Base):
    __tablename__ = "failed_attempts"

    id: Mapped[UuidPrimaryKey]
    email_digest: Mapped[str] = mapped_column(index=True)
    kind: Mapped[AttemptKind]
    created_at: Mapped[datetime]
