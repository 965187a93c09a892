"""The steps of registration and password reset, through the API."""

from uuid import uuid4

from tests.helpers.clients import ApiClient

EMAIL = "new@example.com"
PASSWORD = "correct horse"


def request_code(email=EMAIL, purpose="registration"):
    return ApiClient().post("/auth/codes", {"email": email, "purpose": purpose})


def submit_code(code, email=EMAIL, purpose="registration"):
    body = {"email": email, "purpose": purpose, "code": code}
    return ApiClient().post("/auth/codes/verify", body)


def verify_email(mailer, email=EMAIL, purpose="registration"):
    request_code(email, purpose)
    return submit_code(mailer.get_latest_code(), email, purpose).json["verificationToken"]


def submit_registration(token, email=EMAIL, password=PASSWORD, device_id="new-device", **fields):
    registration = {
        "verificationToken": token,
        "displayName": f"New_{uuid4().hex[:8]}",
        "termsAccepted": True,
    }
    credentials = {"email": email, "password": password, "deviceId": device_id}
    return ApiClient().post("/auth/session", credentials | {"registration": registration | fields})


def register_account(mailer, email=EMAIL, **arguments):
    return submit_registration(verify_email(mailer, email), email, **arguments)
