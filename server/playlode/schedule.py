"""Every job that Celery beat schedules."""

from datetime import timedelta

from playlode.accounts.jobs import purge_expired_credentials
from playlode.core.idempotency import purge_idempotency_records
from playlode.core.jobs import PeriodicJob
from playlode.mining.jobs import complete_due_mining_sessions

PERIODIC_JOBS = [
    PeriodicJob(complete_due_mining_sessions, timedelta(minutes=1)),
    PeriodicJob(purge_expired_credentials, timedelta(hours=1)),
    PeriodicJob(purge_idempotency_records, timedelta(hours=1)),
]
