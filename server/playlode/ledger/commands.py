import click
from flask.cli import AppGroup

from playlode.ledger.verification import list_balance_mismatches

ledger_commands = AppGroup("ledger", help="Inspect the ledger.")


@ledger_commands.command("verify")
def verify_ledger() -> None:
    """Check that every balance equals the sum of its ledger entries."""
    mismatches = list_balance_mismatches()
    for mismatch in mismatches:
        click.echo(mismatch)
    if mismatches:
        raise click.ClickException(f"mismatch_count={len(mismatches)}")
    click.echo("Every balance equals the sum of its ledger entries.")
