"""The production entry of the API and of the `flask` commands."""

from playlode.app import create_app
from playlode.core.clock import SystemClock
from playlode.core.dependencies import Dependencies
from playlode.core.mail import SmtpMailer
from playlode.core.settings import Settings

app = create_app(Dependencies(settings=Settings(), clock=SystemClock(), mailer=SmtpMailer()))
