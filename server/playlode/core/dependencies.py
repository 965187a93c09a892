"""The dependencies that an entry point injects into `create_app`, and their accessors."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from flask import current_app
from pydantic import BaseModel

from playlode.core.clock import Clock
from playlode.core.settings import Settings


class OutgoingMail(BaseModel):
    recipient: str
    subject: str
    body: str
    should_retry: bool
    """Whether a failed delivery is retried. Set it if the user cannot request the mail again."""


class Mailer(Protocol):
    def send_mail(self, mail: OutgoingMail) -> None:
        """Send a plain-text mail without waiting for the mail server."""


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    clock: Clock
    mailer: Mailer


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["playlode"]
    return dependencies


def get_settings() -> Settings:
    return get_dependencies().settings


def get_current_time() -> datetime:
    return get_dependencies().clock.get_time()
