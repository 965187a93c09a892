"""The documented commands, and a client that reaches the API as the app does."""

from contextlib import contextmanager
from dataclasses import dataclass, replace
from functools import partialmethod
from uuid import uuid4

import requests
from socketio import SimpleClient

from dev.processes import WAIT_TIMEOUT_SECONDS

MIGRATE_COMMAND = "alembic upgrade head"
SEED_COMMAND = "flask content seed"
GRANT_COMMAND = "flask operators grant owner@example.com"
VERIFY_COMMAND = "flask ledger verify"

OPERATOR_EMAIL = GRANT_COMMAND.split()[-1]


@dataclass(frozen=True)
class Identity:
    email: str
    display_name: str
    device_id: str
    password: str = "correct horse battery"


PLAYER_IDENTITY = Identity("nova@example.com", "Nova Quartz", "phone-of-nova")


@dataclass(frozen=True)
class HttpsClient:
    url: str
    authority_path: str
    access_token: str | None = None
    refresh_token: str | None = None

    def send_request(self, method, path, body=None, *, extra_headers=None):
        headers = {"Idempotency-Key": str(uuid4())} | (extra_headers or {})
        if self.access_token:
            headers["Authorization"] = f"Bearer {self.access_token}"
        return requests.request(
            method,
            self.url + path,
            json=body,
            headers=headers,
            verify=self.authority_path,
            timeout=WAIT_TIMEOUT_SECONDS,
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")

    @contextmanager
    def connect_socket(self):
        options = {"sslopt": {"ca_certs": self.authority_path}}
        with SimpleClient(
            request_timeout=WAIT_TIMEOUT_SECONDS, websocket_extra_options=options
        ) as socket:
            socket.connect(self.url, auth={"token": self.access_token}, transports=["websocket"])
            yield socket


def register_account(guest, mailbox, identity):
    """Sign up with the e-mailed code, and return the new account's client."""
    code_request = {"email": identity.email, "purpose": "registration"}
    guest.post("/auth/codes", code_request).raise_for_status()
    code = mailbox.wait_for_code(identity.email)
    verification = guest.post("/auth/codes/verify", code_request | {"code": code}).json()
    registration = verification | {"displayName": identity.display_name, "termsAccepted": True}
    session_request = {
        "email": identity.email,
        "password": identity.password,
        "deviceId": identity.device_id,
        "registration": registration,
    }
    tokens = guest.post("/auth/session", session_request).json()
    return replace(guest, access_token=tokens["accessToken"], refresh_token=tokens["refreshToken"])


def execute_successfully(runner, command):
    result = runner.execute_command(command)
    assert result.returncode == 0, result.stdout + result.stderr
    return result.stdout
