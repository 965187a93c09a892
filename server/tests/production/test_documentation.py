import pytest

from dev.processes import (
    API_COMMAND,
    BEAT_COMMAND,
    WORKER_COMMAND,
)
from dev.settings import SERVER_DIRECTORY
from playlode.core.settings import Settings
from tests.production.commands import (
    GRANT_COMMAND,
    MIGRATE_COMMAND,
    SEED_COMMAND,
    VERIFY_COMMAND,
)

DEPLOYMENT_PAGE = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
SERVICE_COMMANDS = [API_COMMAND, WORKER_COMMAND, BEAT_COMMAND]
ADMIN_COMMANDS = [MIGRATE_COMMAND, SEED_COMMAND, GRANT_COMMAND, VERIFY_COMMAND]


@pytest.mark.parametrize("command", SERVICE_COMMANDS + ADMIN_COMMANDS)
def test_command_is_the_documented_one(command):
    assert command in DEPLOYMENT_PAGE.splitlines()


def test_every_setting_is_documented():
    variables = [name.upper() for name in Settings.model_fields]

    assert [name for name in variables if f"`{name}`" not in DEPLOYMENT_PAGE] == []
