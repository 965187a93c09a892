"""The application that the tests start under gunicorn and Celery. Its clock is an hour ahead."""

from datetime import timedelta

from dev.clocks import ManualClock
from dev.settings import DevSettings
from playlode.app import create_app
from playlode.celery_app import create_celery_app
from playlode.core.dependencies import Dependencies
from tests.helpers.context import START_TIME
from tests.helpers.recorders import MailRecorder

clock = ManualClock(START_TIME + timedelta(hours=1))
flask_app = create_app(Dependencies(DevSettings(), clock, MailRecorder()))
celery_app = create_celery_app(flask_app)
