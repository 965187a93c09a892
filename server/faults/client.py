import time
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from uuid import uuid4

import requests

from dev.processes import PROXY_HEADERS
from playlode.core.error_codes import ErrorCode

# Shorter than the app's timeout, so that a request that waits long for Redis counts as a retry.
REQUEST_TIMEOUT_SECONDS = 8
RETRY_DELAY_SECONDS = 0.25
MAX_ATTEMPT_COUNT = 240

_REPEAT_CODES = (ErrorCode.ALREADY_CLAIMED, ErrorCode.REDEMPTION_STATE_CHANGED)


class CheckFailedError(Exception):
    pass


@dataclass
class RetryingClient:
    """Repeats a request under the same Idempotency-Key until it is answered, as the app does."""

    api_url: str
    token: str
    retry_count: int = 0

    def send_request(
        self, method: str, path: str, body: dict[str, Any] | None = None
    ) -> dict[str, Any]:
        """Return the response's body, or raise unless the request has taken effect."""
        idempotency_key = str(uuid4())
        for attempt_index in range(MAX_ATTEMPT_COUNT):
            response = self._attempt_request(method, path, body, idempotency_key)
            if response is not None:
                return _read_acknowledgement(response, is_retry=attempt_index > 0)
            self.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise CheckFailedError(f"{method} {path} failed in attempt_count={MAX_ATTEMPT_COUNT}")

    def _attempt_request(
        self, method: str, path: str, body: dict[str, Any] | None, idempotency_key: str
    ) -> requests.Response | None:
        """Return None if the request may or may not have taken effect."""
        headers = {"Authorization": f"Bearer {self.token}", "Idempotency-Key": idempotency_key}
        try:
            response = requests.request(
                method,
                self.api_url + path,
                json=body,
                headers=PROXY_HEADERS | headers,
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException:
            return None
        return None if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE else response


def _read_acknowledgement(response: requests.Response, *, is_retry: bool) -> dict[str, Any]:
    """A retried claim is refused if the earlier attempt committed and its response was lost."""
    body: dict[str, Any] = response.json()
    if response.ok or (is_retry and body["code"] in _REPEAT_CODES):
        return body
    raise CheckFailedError(f"url={response.url} answered status={response.status_code}: {body}")
