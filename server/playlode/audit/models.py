from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base


class AuditEntry(Base):
    """One write by an operator. It holds ids and no user input."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    """The operation id of the route, such as `rejectRedemption`."""
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
