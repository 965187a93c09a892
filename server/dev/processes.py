"""Runs the production entry on loopback, for the tests, the fault run and the benchmark."""

import os
import shlex
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path

import psutil
import requests
from pydantic import SecretStr

from dev.settings import SERVER_DIRECTORY
from playlode.core.settings import Settings

# The commands of docs/deployment.md.
API_COMMAND = "gunicorn"
WORKER_COMMAND = "celery --app playlode.worker --quiet worker --concurrency 2"
BEAT_COMMAND = "celery --app playlode.worker --quiet beat"

PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
"""A client that stands in for the TLS proxy sends these, or the API refuses it as cleartext."""

WAIT_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.1


@dataclass(frozen=True)
class RunningProcess:
    pid: int
    log_path: Path

    def list_children(self) -> list[psutil.Process]:
        """For gunicorn and the Celery worker, these are the processes that do the work."""
        return psutil.Process(self.pid).children()

    def kill_group(self) -> None:
        """Send SIGKILL to the process and to its children."""
        with suppress(ProcessLookupError):
            os.killpg(self.pid, signal.SIGKILL)


@dataclass(frozen=True)
class RunningApi:
    process: RunningProcess
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


@dataclass(frozen=True)
class ProcessRunner:
    """Starts commands in the server's directory, with `settings` as environment variables.

    Each `run_` method that returns a context manager stops its process on exit, and appends the
    process's output to `<log_directory>/<name>.log`.
    """

    settings: Settings
    log_directory: Path
    extra_environment: Mapping[str, str] = field(default_factory=dict)

    @contextmanager
    def run_api(self, command: str = API_COMMAND) -> Iterator[RunningApi]:
        """Start gunicorn on a free port and wait until it answers."""
        port = find_free_port()
        with self.run_process("api", command, API_BIND=f"127.0.0.1:{port}") as process:
            api = RunningApi(process, port)
            wait_until(lambda: is_api_healthy(api), f"GET /health, log_path={process.log_path}")
            yield api

    def run_worker(self) -> AbstractContextManager[RunningProcess]:
        return self.run_process("worker", WORKER_COMMAND)

    def run_beat(self) -> AbstractContextManager[RunningProcess]:
        return self.run_process("beat", BEAT_COMMAND)

    @contextmanager
    def run_process(self, name: str, command: str, **variables: str) -> Iterator[RunningProcess]:
        log_path = self.log_directory / f"{name}.log"
        with log_path.open("ab") as log_file:
            child = subprocess.Popen(
                shlex.split(command),
                cwd=SERVER_DIRECTORY,
                env=self.build_environment() | variables,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        process = RunningProcess(child.pid, log_path)
        try:
            yield process
        finally:
            child.terminate()
            try:
                child.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill_group()
                child.wait()

    def execute_command(self, command: str) -> subprocess.CompletedProcess[str]:
        """Wait for the command to exit, and return its status and output."""
        return execute_command(command, self.build_environment())

    def read_logs(self) -> str:
        return "".join(path.read_text() for path in self.log_directory.iterdir())

    def build_environment(self) -> dict[str, str]:
        setting_variables = {
            name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
            for name, value in self.settings
        }
        search_path = os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]])
        return {**os.environ, "PATH": search_path, **setting_variables, **self.extra_environment}


def execute_command(
    command: str, environment: Mapping[str, str]
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        shlex.split(command),
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_api_healthy(api: RunningApi) -> bool:
    try:
        return requests.get(f"{api.url}/health", timeout=WAIT_TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False


def wait_until(
    condition: Callable[[], object], description: str, timeout_seconds: float = WAIT_TIMEOUT_SECONDS
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"timeout_seconds={timeout_seconds} waiting for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
