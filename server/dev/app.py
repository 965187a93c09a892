from flask import Flask
from flask_cors import CORS

from dev.clocks import AdjustableClock
from dev.mail_sink import MailSink
from dev.routes import create_dev_router
from dev.settings import DevSettings
from dev.tables import create_dev_engine
from playlode.app import create_app
from playlode.core.dependencies import Dependencies

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app() -> Flask:
    """The dev entry: the real application with an adjustable clock, a mail sink and /dev routes."""
    settings = DevSettings()
    engine = create_dev_engine(settings)
    clock = AdjustableClock(engine)
    mail_sink = MailSink(engine)
    app = create_app(Dependencies(settings=settings, clock=clock, mailer=mail_sink))
    app.register_api(create_dev_router(clock, mail_sink).blueprint)
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=600)
    return app
