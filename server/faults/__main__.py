"""Injects faults into the production entry under load: `python -m faults --help`."""

import shutil
import time

import click

from dev.settings import SERVER_DIRECTORY
from faults.checks import check_jobs_and_events, check_ledger, connect_listeners
from faults.deployment import Deployment, run_deployment
from faults.load import Load
from faults.records import create_content
from faults.scenarios import SCENARIOS, Scenario

LOG_DIRECTORY = SERVER_DIRECTORY.parent / "build" / "faults"
SCENARIOS_BY_NAME = {scenario.__name__: scenario for scenario in SCENARIOS}


@click.command()
@click.argument("scenario_names", nargs=-1, type=click.Choice(SCENARIOS_BY_NAME))
def run_scenarios(scenario_names: tuple[str, ...]) -> None:
    """Run the named scenarios, or all of them, and stop at the first failed check."""
    shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
    LOG_DIRECTORY.mkdir(parents=True)
    click.echo(f"The processes log to {LOG_DIRECTORY}")
    with run_deployment(LOG_DIRECTORY) as deployment:
        for name in scenario_names or SCENARIOS_BY_NAME:
            click.echo(f"{name}: ", nl=False)
            _run_scenario(SCENARIOS_BY_NAME[name], deployment)


def _run_scenario(scenario: Scenario, deployment: Deployment) -> None:
    start_seconds = time.monotonic()
    load = Load(deployment.api.url, create_content())
    with connect_listeners(deployment.api.url) as listeners:
        with load.run_threads():
            load.wait_for_new_sessions()
            scenario(deployment, load)
            load.wait_for_new_sessions()
        check_ledger(load)
        check_jobs_and_events(listeners)
    click.echo(
        f"passed in {time.monotonic() - start_seconds:.0f} s, "
        f"session_count={len(load.sessions)}, retry_count={load.retry_count}"
    )


if __name__ == "__main__":
    run_scenarios()
