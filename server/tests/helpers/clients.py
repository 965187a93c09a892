from dataclasses import dataclass
from functools import partialmethod
from uuid import UUID, uuid4

from tests.helpers import context


@dataclass
class ApiClient:
    access_token: str | None = None

    def send_request(self, method, path, body=None, *, idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key or str(uuid4())}
        if self.access_token:
            headers["Authorization"] = f"Bearer {self.access_token}"
        return context.app.test_client().open(path, method=method, json=body, headers=headers)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


@dataclass(kw_only=True)
class UserClient(ApiClient):
    """A user who is also their own API client."""

    id: UUID
    email: str
    password: str
    device_id: str
    display_name: str
    referral_code: str
    refresh_token: str

    def get_xp_balance(self):
        return self.get("/me").json["xpBalance"]

    def get_ticket_balance(self):
        return self.get("/me").json["ticketBalance"]

    def create_session(self, **overrides):
        credentials = {"email": self.email, "password": self.password, "deviceId": self.device_id}
        return ApiClient().post("/auth/session", credentials | overrides)

    def sign_in_on_device(self, device_id):
        """Return a client with a sign-in of its own."""
        return ApiClient(self.create_session(deviceId=device_id).json["accessToken"])


def get_refusal(response):
    return response.status_code, response.json.get("code")


def get_field_refusal(response):
    return response.json.get("code"), *response.json.get("fieldErrors", [])
