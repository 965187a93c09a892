"""Real sockets on a gunicorn process. The test process acts as a second API process."""

import os
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager

import pytest
from redis import Redis
from socketio import SimpleClient

from dev.settings import SERVER_DIRECTORY

ENTRY_MODULE = "tests.support.subprocess_entry"
STARTUP_TIMEOUT_SECONDS = 60


@pytest.fixture(autouse=True)
def events():
    """Replaces the recorder, so that this process publishes its events to Redis."""


@contextmanager
def run_module(settings, command, **options):
    with subprocess.Popen(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": settings.database_url},
        **options,
    ) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def api_url(dependencies):
    """gunicorn inherits a listening socket, so connections queue until it has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = (
            f"gunicorn --config dev/gunicorn_config.py --bind fd://{listener.fileno()} "
            f"{ENTRY_MODULE}:flask_app"
        )
        with run_module(dependencies.settings, command, pass_fds=[listener.fileno()]):
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"


@pytest.fixture
def worker(dependencies):
    command = f"celery --app {ENTRY_MODULE}:celery_app worker --pool solo"
    with run_module(dependencies.settings, command):
        yield


@pytest.fixture
def connect_socket(api_url, dependencies):
    with ExitStack() as open_clients:

        def connect_with_token(access_token):
            client = open_clients.enter_context(
                SimpleClient(request_timeout=STARTUP_TIMEOUT_SECONDS)
            )
            client.connect(api_url, auth={"token": access_token}, transports=["websocket"])
            wait_for_subscription(dependencies.settings)
            return client

        yield connect_with_token


def wait_for_subscription(settings):
    """An API process subscribes to Redis in the background when its first socket connects."""
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with Redis.from_url(settings.redis_url) as redis:
        while not redis.pubsub_channels(f"{settings.redis_namespace}:sockets"):
            assert time.monotonic() < deadline, "gunicorn did not subscribe to Redis"
            time.sleep(0.02)
