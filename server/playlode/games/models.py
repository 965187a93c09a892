from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class Game(Base):
    __tablename__ = "games"

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    """Orders the list of games."""
    title: Mapped[str]
    url: Mapped[str]
    cover_url: Mapped[str | None]
    xp_per_minute: Mapped[int]
    daily_xp_cap: Mapped[int]
    active: Mapped[bool]
    created_at: Mapped[datetime]


class GameSession(Base):
    """One opening of a game, with the rate and the cap of that moment."""

    __tablename__ = "game_sessions"
    __table_args__ = (
        Index(
            "uq_game_sessions_running",
            "user_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index(None, "user_id", "game_id", "started_at"),
        Index(None, "user_id", "game_id", "score"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id"))
    xp_per_minute: Mapped[int]
    daily_xp_cap: Mapped[int]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    """The submission or the start of the user's next session, whichever came first."""
    submitted_at: Mapped[datetime | None]
    played_seconds: Mapped[int] = mapped_column(default=0)
    """What the app reported. `counted_seconds` is what the server accepted."""
    counted_seconds: Mapped[int] = mapped_column(default=0)
    score: Mapped[int] = mapped_column(BigInteger, default=0)
    is_personal_best: Mapped[bool] = mapped_column(default=False)
    xp_granted: Mapped[int] = mapped_column(default=0)
