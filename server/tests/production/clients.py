"""A client that calls the API as the app does."""

from contextlib import contextmanager
from dataclasses import dataclass, replace
from functools import partialmethod
from uuid import uuid4

import requests
from socketio import SimpleClient

from dev.processes import (
    WAIT_TIMEOUT_SECONDS,
)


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


def exceed_rate_limit(guest, path):
    """Send one request over the limit, each with another X-Forwarded-For. Return the statuses."""
    return [
        guest.post(path, {}, extra_headers={"X-Forwarded-For": f"192.0.2.{index}"}).status_code
        for index in range(31)
    ]
