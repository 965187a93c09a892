"""The faults. Each runs under load, and checks what is particular to it."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta

import psutil
from sqlalchemy import select, text

from dev.processes import RunningProcess, wait_until
from faults.checks import check_equal, fetch_rows
from faults.deployment import Deployment, wait_for_redis
from faults.load import Load
from faults.records import DRAW_PRIZE_XP, create_closing_draw, create_weekly_scores
from playlode.arenas.models import WeeklyReward
from playlode.core.clock import get_week_start
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.draws.models import DrawEntry
from playlode.leaderboards.rules import RANK_REWARDS
from playlode.ledger.models import Currency, LedgerEntry
from playlode.notifications.models import Notification, NotificationKind

Scenario = Callable[[Deployment, Load], None]

# Longer than the interval of the draw jobs, so that a job is scheduled during each outage.
OUTAGE_SECONDS = 12
ENTRANT_COUNT = 5


def kill_api_workers_before_commit(deployment: Deployment, load: Load) -> None:
    with _block_writes("ledger_entries"):
        _wait_for_blocked_write("ledger_entries")
        _kill_children(deployment.api.process)


def kill_api_workers_after_commit(deployment: Deployment, load: Load) -> None:
    """A request publishes its events after its commit, so a paused Redis blocks it there."""
    redis_client = deployment.redis_client
    redis_client.client_pause(timeout=OUTAGE_SECONDS * 1000, all=False)
    wait_until(lambda: _has_blocked_publisher(deployment), "a blocked PUBLISH")
    _kill_children(deployment.api.process)
    redis_client.client_unpause()


def kill_job_during_draw_close(deployment: Deployment, load: Load) -> None:
    """Kill the job after it has written the prize. The worker replaces its pool processes."""
    with _block_writes("notifications"):
        draw_id = create_closing_draw(ENTRANT_COUNT)
        _wait_for_blocked_write("notifications")
        _kill_children(deployment.worker.process)

    unsettled_entries = select(DrawEntry.id).filter_by(draw_id=draw_id, is_settled=False)
    wait_until(lambda: not fetch_rows(unsettled_entries), f"the settlement of draw_id={draw_id}")
    prizes = select(LedgerEntry.amount).filter_by(ref_id=draw_id, currency=Currency.XP)
    check_equal("prizes", fetch_rows(prizes), [(DRAW_PRIZE_XP,)])
    notifications = select(Notification.id).filter_by(ref_id=draw_id)
    check_equal("notification_count", len(fetch_rows(notifications)), ENTRANT_COUNT)


def kill_worker_during_week_close(deployment: Deployment, load: Load) -> None:
    """Kill the whole worker after it has written the ranks, then restart it."""
    week_start = get_week_start(get_current_time().date() - timedelta(weeks=3))
    with _block_writes("notifications"):
        create_weekly_scores(week_start, player_count=len(RANK_REWARDS) + 1)
        _wait_for_blocked_write("notifications")
        deployment.worker.process.kill_group()
    deployment.worker.start_process()

    rewards = select(WeeklyReward.player_rank, WeeklyReward.player_xp)
    wait_until(lambda: fetch_rows(rewards), f"the rewards of week_start={week_start}")
    check_equal("rewards", sorted(fetch_rows(rewards)), list(enumerate(RANK_REWARDS, start=1)))
    notifications = select(Notification.id).filter_by(kind=NotificationKind.WEEKLY_REWARD)
    check_equal("notification_count", len(fetch_rows(notifications)), len(RANK_REWARDS))


def stop_redis(deployment: Deployment, load: Load) -> None:
    deployment.redis.process.kill_group()
    _check_requests_are_unaffected(load)
    deployment.redis.start_process()
    wait_for_redis(deployment.redis_client)


def suspend_redis(deployment: Deployment, load: Load) -> None:
    """Redis accepts connections and never answers, as behind a broken network."""
    redis_process = psutil.Process(deployment.redis.process.pid)
    redis_process.suspend()
    try:
        _check_requests_are_unaffected(load)
    finally:
        redis_process.resume()


def flush_redis(deployment: Deployment, load: Load) -> None:
    deployment.redis_client.flushall()
    _check_requests_are_unaffected(load)


def restart_postgres(deployment: Deployment, load: Load) -> None:
    deployment.postgres.stop_server("fast")
    time.sleep(OUTAGE_SECONDS)
    deployment.postgres.start_server()


def crash_postgres(deployment: Deployment, load: Load) -> None:
    deployment.postgres.stop_server("immediate")
    deployment.postgres.start_server()


SCENARIOS: list[Scenario] = [
    kill_api_workers_before_commit,
    kill_api_workers_after_commit,
    kill_job_during_draw_close,
    kill_worker_during_week_close,
    stop_redis,
    suspend_redis,
    flush_redis,
    restart_postgres,
    crash_postgres,
]


@contextmanager
def _block_writes(table_name: str) -> Iterator[None]:
    """Block each transaction at its first write to the table, so that a kill interrupts it."""
    with db.engine.begin() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        yield


def _wait_for_blocked_write(table_name: str) -> None:
    waiting_locks = text(
        "SELECT pid FROM pg_locks WHERE relation = CAST(:table_name AS regclass) AND NOT granted"
    ).bindparams(table_name=table_name)
    wait_until(lambda: fetch_rows(waiting_locks), f"a write to table_name={table_name}")


def _has_blocked_publisher(deployment: Deployment) -> bool:
    return any(
        client["cmd"] == "publish" and "b" in client["flags"]
        for client in deployment.redis_client.client_list()
    )


def _kill_children(process: RunningProcess) -> None:
    for child in process.list_children():
        child.kill()


def _check_requests_are_unaffected(load: Load) -> None:
    time.sleep(OUTAGE_SECONDS)
    load.wait_for_new_sessions()
    check_equal("retry_count", load.retry_count, 0)
