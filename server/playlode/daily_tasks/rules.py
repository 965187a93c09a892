from playlode.daily_tasks.models import TaskKind

GRACE_DAY_COUNT = 2
"""The number of days after its date on which a completed task can still be claimed."""

MAX_TARGETS = {
    TaskKind.PLAY_MINUTES: 600,
    TaskKind.MINE_ONCE: 3,
    TaskKind.ENTER_DRAW: 20,
    TaskKind.SHARE: 20,
}
"""Keeps every task achievable within one day."""
