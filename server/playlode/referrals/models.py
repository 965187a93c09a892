from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base


class Referral(Base):
    """The progress of one referred user. Changed only under the referee's lock."""

    __tablename__ = "referrals"
    __table_args__ = (Index(None, "referrer_id", "created_at", "referee_id"),)

    referee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    referrer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    progress_xp: Mapped[int] = mapped_column(default=0)
    """The referee's earned XP, up to the bonus threshold."""
    referrer_xp: Mapped[int] = mapped_column(default=0)
    """The bonus and perks that this referral has paid the referrer."""
    created_at: Mapped[datetime]
