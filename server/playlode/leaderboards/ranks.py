"""Stores a week's player ranks. The caller holds the week's exclusive lock."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, func, insert, select

from playlode.core.database import db
from playlode.leaderboards.models import ClosedWeek, FinalRank, ScoreBucket
from playlode.leaderboards.queries import (
    ELIGIBLE_SCORES,
    LIVE_TOP_PLAYERS_SELECT,
    WEEK_START,
)


def rebuild_score_histogram(week_start: date) -> None:
    xp_earned = ELIGIBLE_SCORES.c.xp_earned
    buckets = select(
        WEEK_START, xp_earned, func.sum(func.count()).over(order_by=xp_earned.desc())
    ).group_by(xp_earned)
    db.session.execute(delete(ScoreBucket).where(ScoreBucket.week_start == week_start))
    db.session.connection().execute(
        insert(ScoreBucket).from_select(["week_start", "xp_earned", "cumulative_count"], buckets),
        {"week": week_start},
    )


def freeze_player_ranks(week_start: date, now: datetime) -> list[UUID]:
    """Close the week to new scores, and return the ids of its top players, from rank 1."""
    db.session.add(ClosedWeek(week_start=week_start, closed_at=now))
    rebuild_score_histogram(week_start)
    top_players = db.session.execute(LIVE_TOP_PLAYERS_SELECT, {"week": week_start}).all()
    db.session.add_all(
        FinalRank(
            week_start=week_start, rank=row.rank, user_id=row.user_id, xp_earned=row.xp_earned
        )
        for row in top_players
    )
    return [row.user_id for row in top_players]
