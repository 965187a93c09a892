"""Mail delivery of the production entry."""

import logging
import smtplib
import ssl
from threading import Thread

from celery import shared_task
from email_validator import validate_email
from flask import Flask, current_app
from flask.ctx import AppContext
from flask_mail import Connection, Mail, Message

from playlode.core.crypto import decrypt_text, encrypt_text
from playlode.core.dependencies import OutgoingMail, get_settings
from playlode.core.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20
MAX_RETRY_COUNT = 45
"""About six hours: Celery doubles the delay from 1 second up to 10 minutes."""


class MailDeliveryError(Exception):
    """Replaces smtplib's exception, whose text can contain the recipient's address."""


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = ("Playlode", settings.support_email)
    Mail(app)


class SmtpMailer:
    """Sends in the background, so that response time does not reveal whether a mail was sent.

    Only a retry needs Redis, and a prior call of `create_celery_app` in this process.
    """

    def send_mail(self, mail: OutgoingMail) -> None:
        Thread(target=_run_delivery_thread, args=(current_app.app_context(), mail)).start()


@shared_task(
    name="retry_mail",
    autoretry_for=(MailDeliveryError,),
    max_retries=MAX_RETRY_COUNT,
    retry_backoff=True,
    retry_jitter=False,
)
def retry_mail(encrypted_mail: str) -> None:
    """The argument is encrypted because Redis stores it, and it can contain a gift code."""
    _deliver_mail(OutgoingMail.model_validate_json(decrypt_text(encrypted_mail)))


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


def _run_delivery_thread(app_context: AppContext, mail: OutgoingMail) -> None:
    try:
        with app_context:
            _attempt_first_delivery(mail)
    except Exception:
        logger.exception("mail delivery failed")


def _attempt_first_delivery(mail: OutgoingMail) -> None:
    try:
        _deliver_mail(mail)
    except MailDeliveryError:
        if mail.should_retry:
            retry_mail.delay(encrypt_text(mail.model_dump_json()))
        raise


def _deliver_mail(mail: OutgoingMail) -> None:
    # Flask-Mail encodes a domain with IDNA 2003, which maps straße.de to another domain.
    address = validate_email(mail.recipient, check_deliverability=False)
    recipient = f"{address.local_part}@{address.ascii_domain}"
    try:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(mail.subject, recipients=[recipient], body=mail.body))
    except OSError as error:
        raise MailDeliveryError from error
