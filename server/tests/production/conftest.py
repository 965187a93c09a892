"""One deployment for all tests, set up from an empty database as docs/deployment.md describes."""

import os
import secrets

import pytest
import trustme

from dev.databases import create_database_if_missing, drop_database
from dev.processes import ProcessRunner
from dev.settings import create_suffixed_settings
from playlode.core.settings import Settings
from tests.helpers.sockets import wait_for_subscription
from tests.production.clients import PLAYER_IDENTITY, HttpsClient, Identity, register_account
from tests.production.commands import (
    GRANT_COMMAND,
    MIGRATE_COMMAND,
    OPERATOR_EMAIL,
    SEED_COMMAND,
    execute_checked_command,
)
from tests.production.tls_servers import SMTP_PASSWORD, SMTP_USERNAME, run_nginx, run_smtp_server


@pytest.fixture(autouse=True)
def isolate_test():
    """Replaces the in-process application, which these tests do not use."""


@pytest.fixture(scope="session")
def authority():
    return trustme.CA()


@pytest.fixture(scope="session")
def authority_path(authority):
    with authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture(scope="session")
def mailbox(authority):
    with run_smtp_server(authority.issue_cert("127.0.0.1")) as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(mailbox, tmp_path_factory):
    dev_settings = create_suffixed_settings(f"production_{os.getpid()}")
    create_database_if_missing(dev_settings)
    yield Settings(
        database_url=dev_settings.database_url,
        redis_url=dev_settings.redis_url,
        redis_namespace=dev_settings.redis_namespace,
        secret_key=secrets.token_hex(),
        encryption_key=secrets.token_hex(),
        smtp_host="127.0.0.1",
        smtp_port=mailbox.port,
        smtp_username=SMTP_USERNAME,
        smtp_password=SMTP_PASSWORD,
        games_directory=tmp_path_factory.mktemp("games"),
        support_email="help@playlode.example",
        sponsor_name="Playlode",
    )
    drop_database(dev_settings)


@pytest.fixture(scope="session")
def runner(settings, authority_path, tmp_path_factory):
    environment = {"FLASK_APP": "playlode.wsgi", "SSL_CERT_FILE": authority_path}
    return ProcessRunner(settings, tmp_path_factory.mktemp("logs"), environment)


@pytest.fixture(scope="session")
def api(runner):
    execute_checked_command(runner, MIGRATE_COMMAND)
    execute_checked_command(runner, SEED_COMMAND)
    with runner.run_worker(), runner.run_beat(), runner.run_api() as api:
        yield api


@pytest.fixture(scope="session")
def guest(runner, api, authority, authority_path, tmp_path_factory):
    certificate = authority.issue_cert("127.0.0.1")
    with run_nginx(runner, tmp_path_factory.mktemp("nginx"), certificate, api.port) as url:
        yield HttpsClient(url, authority_path)


@pytest.fixture(scope="session")
def player(guest, mailbox):
    return register_account(guest, mailbox, PLAYER_IDENTITY)


@pytest.fixture(scope="session")
def operator(runner, guest, mailbox):
    client = register_account(guest, mailbox, Identity(OPERATOR_EMAIL, "Orla", "phone-of-orla"))
    execute_checked_command(runner, GRANT_COMMAND)
    return client


@pytest.fixture
def player_socket(player, settings):
    with player.connect_socket() as socket:
        wait_for_subscription(settings)
        yield socket
