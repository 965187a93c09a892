from collections.abc import Callable
from uuid import UUID

import click
from flask.cli import AppGroup

from playlode.accounts.users import find_user_by_email
from playlode.core.errors import ApiError
from playlode.core.fields import normalize_email
from playlode.core.transactions import run_transaction
from playlode.operator_console.moderation import grant_operator_role, revoke_operator_role

operator_commands = AppGroup("operators", help="Grant and revoke the operator role.")


@operator_commands.command("grant")
@click.argument("email", type=normalize_email)
def grant_operator(email: str) -> None:
    """Give the operator role to the account registered with EMAIL."""
    _change_role(email, grant_operator_role)
    click.echo(f"{email} is an operator.")


@operator_commands.command("revoke")
@click.argument("email", type=normalize_email)
def revoke_operator(email: str) -> None:
    """Remove the operator role from the account registered with EMAIL."""
    _change_role(email, revoke_operator_role)
    click.echo(f"{email} is a player.")


def _change_role(email: str, apply_role: Callable[[UUID], None]) -> None:
    try:
        with run_transaction():
            user = find_user_by_email(email)
            if user is None:
                raise click.ClickException(
                    f"no account has email={email}; sign up in the app first"
                )
            apply_role(user.id)
    except ApiError as error:
        raise click.ClickException(error.body.message) from None
