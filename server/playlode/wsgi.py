"""The production entry of the API and of the `flask` commands."""

from playlode.app import create_app
from playlode.celery_app import create_celery_app
from playlode.core.clock import SystemClock
from playlode.core.dependencies import Dependencies
from playlode.core.https import enforce_https
from playlode.core.logs import configure_logging, log_requests
from playlode.core.settings import Settings
from playlode.core.smtp import SmtpMailer

configure_logging()
settings = Settings()
app = create_app(Dependencies(settings=settings, clock=SystemClock(), mailer=SmtpMailer()))
enforce_https(app, settings.trusted_proxy_count)
log_requests(app)
celery_app = create_celery_app(app)
