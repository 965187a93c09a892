import click
from flask.cli import AppGroup

from playlode.core.transactions import run_transaction
from playlode.operator_console.content_seed import seed_content

content_commands = AppGroup("content", help="Manage the content that players see.")


@content_commands.command("seed")
def run_content_seed() -> None:
    """Add the default games, repeating content and catalogue. Safe to run again."""
    with run_transaction():
        seed_content()
    click.echo("Seeded the default games, tasks, drops, draws, arena and catalogue.")
