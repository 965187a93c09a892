"""Every job that Celery beat schedules."""

from datetime import timedelta

from playlode.accounts.jobs import purge_expired_credentials
from playlode.arenas.jobs import close_due_weeks, create_repeating_arenas, refresh_rankings
from playlode.core.idempotency import purge_idempotency_records
from playlode.core.jobs import PeriodicJob
from playlode.daily_tasks.jobs import create_repeating_tasks
from playlode.deletion.jobs import erase_due_accounts
from playlode.draws.jobs import (
    close_due_draws,
    create_repeating_draws,
    notify_draw_entrants,
    refund_cancelled_entries,
)
from playlode.drops.jobs import broadcast_pending_drops, create_repeating_drops, expire_due_drops
from playlode.mining.jobs import complete_due_mining_sessions
from playlode.operator_console.jobs import refresh_hourly_totals

PERIODIC_JOBS = [
    PeriodicJob(create_repeating_tasks, timedelta(minutes=1)),
    PeriodicJob(create_repeating_drops, timedelta(minutes=1)),
    PeriodicJob(create_repeating_draws, timedelta(minutes=1)),
    PeriodicJob(create_repeating_arenas, timedelta(minutes=1)),
    PeriodicJob(close_due_draws, timedelta(seconds=10)),
    PeriodicJob(notify_draw_entrants, timedelta(seconds=5)),
    PeriodicJob(refund_cancelled_entries, timedelta(seconds=5)),
    PeriodicJob(broadcast_pending_drops, timedelta(seconds=5)),
    PeriodicJob(expire_due_drops, timedelta(minutes=1)),
    PeriodicJob(complete_due_mining_sessions, timedelta(minutes=1)),
    PeriodicJob(close_due_weeks, timedelta(minutes=1)),
    PeriodicJob(refresh_rankings, timedelta(minutes=1)),
    PeriodicJob(erase_due_accounts, timedelta(hours=1)),
    PeriodicJob(refresh_hourly_totals, timedelta(minutes=1)),
    PeriodicJob(purge_expired_credentials, timedelta(hours=1)),
    PeriodicJob(purge_idempotency_records, timedelta(hours=1)),
]
