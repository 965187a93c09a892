from uuid import UUID

from sqlalchemy import select

from dev.demo.content import find_live_content
from dev.demo.simulation import Simulation
from playlode.arenas.models import Arena, WeeklyReward
from playlode.arenas.schemas import TeamRequest
from playlode.arenas.teams import create_team, join_team
from playlode.arenas.weeks import claim_weekly_reward
from playlode.core.clock import get_week_start
from playlode.core.database import db

OTHER_TEAM_MEMBER_COUNTS = {
    "Quartz Crew": 5,
    "Deep Diggers": 5,
    "Gem Goblins": 4,
    "Pixel Pirates": 4,
    "Lucky Strikes": 3,
    "Early Birds": 3,
    "Combo Breakers": 2,
    "Solo Spark": 1,
}


def simulate_arenas(simulation: Simulation) -> None:
    """Form the teams in the first step of each week.

    In the present week `saver` has no team, and the previous week's rewards stay unclaimed.
    """
    arena = find_live_content(simulation, Arena, team_count=0)
    if arena is None:
        return

    login_ids = simulation.login_ids
    unassigned_ids = simulation.other_player_ids
    simulation.random.shuffle(unassigned_ids)
    own_member_ids = [login_ids["player"], unassigned_ids.pop(), unassigned_ids.pop()]
    if arena.week_start < get_week_start(simulation.end_time.date()):
        own_member_ids += [login_ids["saver"], unassigned_ids.pop()]
        _claim_rewards(simulation)
    _create_team(simulation, TeamRequest(arena_id=arena.id, name="Night Owls"), own_member_ids)
    for name, member_count in OTHER_TEAM_MEMBER_COUNTS.items():
        member_ids = [unassigned_ids.pop() for _ in range(member_count)]
        _create_team(simulation, TeamRequest(arena_id=arena.id, name=name), member_ids)


def _create_team(simulation: Simulation, request: TeamRequest, member_ids: list[UUID]) -> None:
    with simulation.run_action():
        team_id = create_team(member_ids[0], request)
    for user_id in member_ids[1:]:
        with simulation.run_action():
            join_team(user_id, team_id)


def _claim_rewards(simulation: Simulation) -> None:
    for reward in db.session.scalars(select(WeeklyReward).filter_by(claimed_at=None)).all():
        with simulation.run_action():
            claim_weekly_reward(reward.user_id, reward.week_start)
