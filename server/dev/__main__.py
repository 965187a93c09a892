"""The development commands: `python -m dev --help`."""

import json

import click
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.databases import (
    connect_to_server,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from dev.demo.seed import seed_demo_data
from dev.settings import SERVER_DIRECTORY, DevSettings
from dev.tables import create_dev_engine, create_dev_tables
from playlode.app import create_app
from playlode.core.clock import SystemClock
from playlode.core.dependencies import Dependencies
from playlode.core.smtp import SmtpMailer

cli = click.Group()


@cli.command("prepare")
@click.option("--reset", "should_reset", is_flag=True, help="Drop the database first.")
def prepare_database(should_reset: bool) -> None:
    """Create and migrate the development database, and add the demo data if it has no user."""
    settings = DevSettings()
    _require_services(settings)
    if should_reset:
        drop_database(settings)
    create_database_if_missing(settings)
    migrate_database(settings)
    create_dev_tables(create_dev_engine(settings))
    seed_demo_data(settings)


@cli.command("openapi")
def write_openapi_file() -> None:
    """Write openapi.json from the production routes."""
    app = create_app(Dependencies(DevSettings(), SystemClock(), SmtpMailer()))
    document = app.api_doc
    for schema in document["components"]["schemas"].values():
        schema.pop("$defs", None)
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=1) + "\n")


def _require_services(settings: DevSettings) -> None:
    try:
        connect_to_server(settings).close()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"PostgreSQL is unreachable at DATABASE_URL={make_url(settings.database_url)}: {cause}"
        ) from None
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except RedisError:
        raise click.ClickException(
            f"Redis is unreachable at REDIS_URL={make_url(settings.redis_url)}"
        ) from None


if __name__ == "__main__":
    cli()
