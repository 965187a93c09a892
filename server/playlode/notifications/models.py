from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class NotificationKind(StrEnum):
    """Decides which screen a tap opens, and what `ref_id` identifies."""

    DRAW_RESULT = "drawResult"
    REDEMPTION_CHANGED = "redemptionChanged"
    TICKET_REPLY = "ticketReply"
    REFERRAL_BONUS = "referralBonus"
    WEEKLY_REWARD = "weeklyReward"
    OPERATOR_REDEMPTION = "operatorRedemption"
    OPERATOR_TICKET = "operatorTicket"


IS_OPERATOR_NOTIFICATION = text("kind IN ('operatorRedemption', 'operatorTicket')")


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sequence_number"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(
            "ix_notifications_operator_ref_id", "ref_id", postgresql_where=IS_OPERATOR_NOTIFICATION
        ),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    ref_id: Mapped[UUID | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
