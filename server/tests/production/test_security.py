import pytest
import requests

from dev.demo.accounts import list_demo_logins
from dev.processes import (
    API_COMMAND,
    execute_command,
)
from tests.production.clients import exceed_rate_limit

SAMPLE_PATHS = ["/service-info", "/me", "/delete-account", "/unknown"]


def test_proxy_refuses_cleartext(guest):
    response = requests.get(f"{guest.url.replace('https:', 'http:')}/service-info")

    assert response.status_code == 400


def test_api_refuses_cleartext(api):
    assert requests.get(f"{api.url}/service-info").status_code == 403


def test_api_refuses_a_cleartext_socket(api):
    assert requests.get(f"{api.url}/socket.io/?EIO=4&transport=websocket").status_code == 403


@pytest.mark.parametrize("path", SAMPLE_PATHS)
@pytest.mark.parametrize(
    ("header_name", "expected_value"),
    [
        ("Strict-Transport-Security", "max-age=31536000; includeSubDomains"),
        ("X-Content-Type-Options", "nosniff"),
        ("X-Frame-Options", "DENY"),
        ("Referrer-Policy", "no-referrer"),
        ("Cache-Control", "no-store"),
    ],
)
def test_response_has_the_security_header(guest, path, header_name, expected_value):
    assert guest.get(path).headers[header_name] == expected_value


@pytest.mark.parametrize("path", SAMPLE_PATHS)
def test_content_security_policy_denies_by_default(guest, path):
    assert guest.get(path).headers["Content-Security-Policy"].startswith("default-src 'none'")


def test_rate_limit_ignores_a_client_supplied_forwarded_address(guest):
    statuses = exceed_rate_limit(guest, "/auth/display-name/check")

    assert statuses == [422] * 30 + [429]


@pytest.mark.parametrize("path", ["/dev/clock", "/dev/logins", "/dev/mail", "/dev/users"])
def test_dev_route_does_not_exist(guest, path):
    assert guest.get(path).status_code == 404


@pytest.mark.parametrize("login", list_demo_logins(), ids=lambda login: login.label)
def test_demo_login_does_not_exist(guest, login):
    assert guest.post("/auth/session", login.model_dump()).status_code == 401


@pytest.mark.parametrize("variable", ["SECRET_KEY", "ENCRYPTION_KEY"])
def test_api_refuses_to_start_without_a_secret(runner, variable):
    environment = runner.build_environment() | {"API_BIND": "127.0.0.1:0", "WEB_CONCURRENCY": "1"}
    del environment[variable]

    result = execute_command(API_COMMAND, environment)

    assert result.returncode != 0
    assert f"{variable.lower()}\n  Field required" in result.stderr
