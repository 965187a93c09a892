from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from playlode.accounts.models import Role
from playlode.core.database import Base, UuidPrimaryKey


class TicketCategory(StrEnum):
    ACCOUNT = "account"
    REWARDS = "rewards"
    REDEMPTION = "redemption"
    OTHER = "other"


class TicketState(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(Base):
    """A thread between one player and the operators. It always has at least one message."""

    __tablename__ = "support_tickets"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(ledger_entry_id, redemption_id, reported_user_id, reported_team_id) <= 1",
            name="at_most_one_link",
        ),
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "state", "state_changed_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[TicketCategory]
    subject: Mapped[str]
    state: Mapped[TicketState]
    ledger_entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("ledger_entries.id"))
    redemption_id: Mapped[UUID | None] = mapped_column(ForeignKey("redemptions.id"))
    reported_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reported_team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    """The last message or change of state."""
    state_changed_at: Mapped[datetime]
    """Orders the queue, so that a follow-up message does not move an open ticket back."""

    @property
    def is_name_report(self) -> bool:
        return self.reported_user_id is not None or self.reported_team_id is not None


class TicketMessage(Base):
    __tablename__ = "ticket_messages"
    __table_args__ = (Index(None, "ticket_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_tickets.id", ondelete="CASCADE"))
    author_role: Mapped[Role]
    body: Mapped[str]
    created_at: Mapped[datetime]
