from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import func, select, tuple_, update

from playlode.accounts.models import User
from playlode.accounts.queries import IS_ELIGIBLE_PLAYER
from playlode.arenas.models import Arena, Team, TeamMember, TeamStanding
from playlode.arenas.team_queries import MEMBER_SCORES_SELECT, MEMBER_XP
from playlode.core.database import db


def refresh_team_standings(week_start: date) -> None:
    """Rewrite the standings that changed. The caller holds the week's exclusive lock."""
    for arena_id in _list_arena_ids(week_start):
        totals = (
            MEMBER_SCORES_SELECT.add_columns(TeamMember.team_id, func.sum(MEMBER_XP).label("score"))
            .where(TeamMember.arena_id == arena_id)
            .group_by(TeamMember.team_id)
            .subquery()
        )
        rank = func.row_number().over(order_by=(totals.c.score.desc(), Team.seniority.desc()))
        new_standings = (
            select(totals, rank.label("rank"))
            .join(Team, Team.id == totals.c.team_id)
            .where(Team.arena_id == arena_id)
            .subquery()
        )
        db.session.connection().execute(
            update(TeamStanding)
            .values(score=new_standings.c.score, rank=new_standings.c.rank)
            .where(
                TeamStanding.arena_id == arena_id,
                TeamStanding.team_id == new_standings.c.team_id,
                tuple_(TeamStanding.score, TeamStanding.rank)
                != tuple_(new_standings.c.score, new_standings.c.rank),
            ),
            {"week": week_start},
        )


def count_team_wins(week_start: date) -> Counter[UUID]:
    """Return, by user id, in how many of the week's arenas that player is on the top team."""
    win_counts: Counter[UUID] = Counter()
    for arena_id in _list_arena_ids(week_start):
        top_team_id = (
            select(TeamStanding.team_id)
            .where(TeamStanding.arena_id == arena_id, TeamStanding.score > 0)
            .order_by(TeamStanding.score.desc(), TeamStanding.seniority.desc())
            .limit(1)
            .scalar_subquery()
        )
        member_ids = select(User.id).join(TeamMember).where(TeamMember.team_id == top_team_id)
        win_counts.update(db.session.scalars(member_ids.where(IS_ELIGIBLE_PLAYER)))
    return win_counts


def _list_arena_ids(week_start: date) -> list[UUID]:
    return list(db.session.scalars(select(Arena.id).where(Arena.week_start == week_start)))
