from datetime import date, datetime, timedelta

from playlode.core.clock import get_week_start

WEEK_DURATION = timedelta(weeks=1)
CLOSE_DELAY = timedelta(minutes=5)
"""Lets the requests that were in flight at the end of a week commit before it closes."""
CLAIM_PERIOD = timedelta(days=14)
TOP_TEAM_REWARD_XP = 100
MAX_TEAM_SIZE = 50
LISTED_WEEK_COUNT = 12


def get_last_due_week(now: datetime) -> date:
    """Return the start of the latest week that can be closed at `now`."""
    return get_week_start((now - CLOSE_DELAY).date()) - WEEK_DURATION


def format_achievement(player_rank: int | None, team_xp: int) -> str:
    """Return what a reward is for, in the player's words: `rank 3 and top team`."""
    achievements = []
    if player_rank is not None:
        achievements.append(f"rank {player_rank}")
    if team_xp > 0:
        achievements.append("top team")
    return " and ".join(achievements)
