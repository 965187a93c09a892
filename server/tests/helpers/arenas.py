from datetime import UTC, datetime

from playlode.accounts.models import AvatarKey, User
from playlode.arenas import service
from playlode.arenas.schemas import ArenaRequest
from playlode.core.clock import get_week_start
from playlode.leaderboards.models import WeeklyScore
from tests.helpers.context import START_TIME, open_transaction, run_jobs
from tests.helpers.factories import create_player, earn_xp

WEEK_START = "2027-01-04"
NEXT_WEEK_START = "2027-01-11"
WEEK_END = datetime(2027, 1, 11, tzinfo=UTC)
CLOSE_TIME = datetime(2027, 1, 11, 0, 5, tzinfo=UTC)


def create_scored_player(xp_earned):
    player = create_player()
    earn_xp(player, xp_earned)
    return player


def insert_weekly_scores(scores):
    """Add players who only have a weekly score, which is faster than `create_scored_player`."""
    users = [
        User(display_name="Rival", avatar_key=AvatarKey.AVATAR_01, created_at=START_TIME)
        for _ in scores
    ]
    week_start = get_week_start(START_TIME.date())
    with open_transaction() as session:
        session.add_all(users)
        session.flush()
        session.add_all(
            WeeklyScore(
                user_id=user.id, week_start=week_start, xp_earned=score, reached_at=START_TIME
            )
            for user, score in zip(users, scores, strict=True)
        )


def create_arena(team_size=3, week_start=WEEK_START):
    """Return the arena's id."""
    request = ArenaRequest(name="Crystal Cup", week_start=week_start, team_size=team_size)
    with open_transaction():
        return str(service.create_arena(request).id)


def request_team(player, arena_id, name="Night Owls", **options):
    return player.post("/teams", {"arenaId": arena_id, "name": name}, **options)


def create_team(arena_id, members, name="Night Owls"):
    """Return the team's id."""
    team_id = request_team(members[0], arena_id, name).json["id"]
    for member in members[1:]:
        join_team(member, team_id)
    return team_id


def join_team(player, team_id):
    return player.post(f"/teams/{team_id}/join")


def get_own_team(player):
    return player.get("/arenas").json["items"][0]["ownTeam"]


def get_leaderboard(player):
    return player.get(f"/leaderboard/players?weekStart={WEEK_START}").json


def close_week(clock):
    clock.time = CLOSE_TIME
    run_jobs()


def claim_reward(player, week_start=WEEK_START):
    return player.post("/leaderboard/claim", {"weekStart": week_start})
