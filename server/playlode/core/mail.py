import logging
import smtplib
import ssl
from threading import Thread

from flask import Flask, current_app
from flask.ctx import AppContext
from flask_mail import Connection, Mail, Message

from playlode.core.dependencies import get_dependencies, get_settings
from playlode.core.settings import Settings
from playlode.core.transactions import run_after_commit

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = ("Playlode", settings.support_email)
    Mail(app)


def send_mail_after_commit(recipient: str, subject: str, body: str) -> None:
    run_after_commit(lambda: get_dependencies().mailer.send_mail(recipient, subject, body))


class SmtpMailer:
    """Sends in the background, so that response time does not reveal whether a mail was sent."""

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = Message(subject, recipients=[recipient], body=body)
        Thread(target=_deliver_message, args=(current_app.app_context(), message)).start()


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_starttls:
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def _deliver_message(app_context: AppContext, message: Message) -> None:
    try:
        with app_context, _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # The exception's text can contain the recipient's address.
        logger.error("mail delivery failed with %s", type(error).__name__)
