"""The production processes, on a PostgreSQL and a Redis of their own."""

from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

from redis import Redis, RedisError

from dev.databases import create_database_if_missing, migrate_database
from dev.processes import ProcessRunner, RunningApi, RunningProcess, find_free_port, wait_until
from dev.settings import DevSettings
from faults.postgres import PostgresCluster, run_postgres_cluster
from playlode.app import create_app
from playlode.core.clock import SystemClock
from playlode.core.dependencies import Dependencies
from playlode.core.smtp import SmtpMailer

ProcessFactory = Callable[[], AbstractContextManager[RunningProcess]]


class RestartableProcess:
    """Starts at once, and is stopped when `exit_stack` closes."""

    def __init__(self, exit_stack: ExitStack, run_process: ProcessFactory) -> None:
        self._exit_stack = exit_stack
        self._run_process = run_process
        self.start_process()

    def start_process(self) -> None:
        self.process = self._exit_stack.enter_context(self._run_process())


@dataclass(frozen=True)
class Deployment:
    postgres: PostgresCluster
    redis: RestartableProcess
    redis_client: Redis
    worker: RestartableProcess
    api: RunningApi


@contextmanager
def run_deployment(log_directory: Path) -> Iterator[Deployment]:
    """The block runs in an application context on the deployment's database."""
    with ExitStack() as exit_stack:
        postgres = exit_stack.enter_context(run_postgres_cluster())
        redis_port = find_free_port()
        settings = DevSettings(
            database_url=postgres.database_url,
            redis_url=f"redis://127.0.0.1:{redis_port}/0",
            # Every client of the load has the same address.
            auth_rate_limit="1000000/minute",
        )
        create_database_if_missing(settings)
        migrate_database(settings)

        runner = ProcessRunner(settings, log_directory)
        redis_command = f"redis-server --bind 127.0.0.1 --port {redis_port} --save ''"
        redis = RestartableProcess(exit_stack, lambda: runner.run_process("redis", redis_command))
        redis_client = Redis.from_url(settings.redis_url)
        wait_for_redis(redis_client)
        worker = RestartableProcess(exit_stack, runner.run_worker)
        exit_stack.enter_context(runner.run_beat())
        api = exit_stack.enter_context(runner.run_api())

        with create_app(Dependencies(settings, SystemClock(), SmtpMailer())).app_context():
            yield Deployment(postgres, redis, redis_client, worker, api)


def wait_for_redis(client: Redis) -> None:
    wait_until(lambda: _is_redis_ready(client), "Redis to answer PING")


def _is_redis_ready(client: Redis) -> bool:
    try:
        return bool(client.ping())
    except RedisError:
        return False
