"""The administrative commands of docs/deployment.md."""

MIGRATE_COMMAND = "alembic upgrade head"
SEED_COMMAND = "flask content seed"
GRANT_COMMAND = "flask operators grant owner@example.com"
VERIFY_COMMAND = "flask ledger verify"
OPERATOR_EMAIL = GRANT_COMMAND.split()[-1]


def execute_checked_command(runner, command):
    result = runner.execute_command(command)
    assert result.returncode == 0, result.stdout + result.stderr
    return result.stdout
