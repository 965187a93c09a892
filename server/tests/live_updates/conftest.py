"""Real sockets on a gunicorn process. The test process acts as a second API process."""

from contextlib import ExitStack

import pytest
from socketio import SimpleClient

from dev.processes import WAIT_TIMEOUT_SECONDS, ProcessRunner
from tests.helpers.sockets import wait_for_subscription

ENTRY_MODULE = "tests.helpers.subprocess_entry"


@pytest.fixture(autouse=True)
def events():
    """Replaces the recorder, so that this process publishes its events to Redis."""


@pytest.fixture(scope="module")
def runner(dependencies, tmp_path_factory):
    return ProcessRunner(dependencies.settings, tmp_path_factory.mktemp("logs"))


@pytest.fixture(scope="module")
def api_url(runner):
    command = f"gunicorn --config dev/gunicorn_config.py {ENTRY_MODULE}:flask_app"
    with runner.run_api(command) as api:
        yield api.url


@pytest.fixture(scope="module")
def worker(runner):
    with runner.run_process("worker", f"celery --app {ENTRY_MODULE}:celery_app worker --pool solo"):
        yield


@pytest.fixture
def connect_socket(api_url, dependencies):
    with ExitStack() as open_clients:

        def connect_with_token(access_token):
            client = open_clients.enter_context(SimpleClient(request_timeout=WAIT_TIMEOUT_SECONDS))
            client.connect(api_url, auth={"token": access_token}, transports=["websocket"])
            wait_for_subscription(dependencies.settings)
            return client

        yield connect_with_token
