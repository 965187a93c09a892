"""nginx and an SMTP server on loopback, with a certificate from a temporary authority."""

import re
import socket
import ssl
from collections import Counter
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import WAIT_TIMEOUT_SECONDS, find_free_port, wait_until
from dev.settings import SERVER_DIRECTORY

SMTP_USERNAME = "mailer"
SMTP_PASSWORD = "smtp-password"

# What a distribution's own nginx.conf provides, with every path inside the prefix directory.
NGINX_MAIN_CONFIG = """
daemon off;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path body;
    fastcgi_temp_path fastcgi;
    proxy_temp_path proxy;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    include site.conf;
}
"""


@dataclass
class Mailbox:
    port: int
    latest_messages: dict = field(default_factory=dict)
    pending_failure_counts: Counter = field(default_factory=Counter)
    """By recipient, how many deliveries fail with a temporary error before one succeeds."""

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        [recipient] = envelope.rcpt_tos
        if self.pending_failure_counts[recipient] > 0:
            self.pending_failure_counts[recipient] -= 1
            return f"451 Temporary failure for {recipient}"
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.latest_messages[recipient] = message
        return "250 OK"

    def wait_for_body(self, recipient):
        wait_until(lambda: recipient in self.latest_messages, f"a mail to recipient={recipient}")
        return self.latest_messages[recipient].get_content()

    def wait_for_code(self, recipient):
        return re.search(r"\d{6}", self.wait_for_body(recipient)).group()


@contextmanager
def run_smtp_server(certificate):
    """The server accepts a mail only after STARTTLS and a login."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(tls_context)
    mailbox = Mailbox(find_free_port())
    controller = Controller(
        mailbox,
        hostname="127.0.0.1",
        port=mailbox.port,
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_smtp_login,
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


def authenticate_smtp_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode()))


@contextmanager
def run_nginx(runner, directory, certificate, api_port):
    """Run deploy/nginx.conf with only its ports and certificate directory changed."""
    port = find_free_port()
    site_config = (SERVER_DIRECTORY / "deploy" / "nginx.conf").read_text()
    replacements = {
        "listen 443": f"listen 127.0.0.1:{port}",
        "127.0.0.1:8000": f"127.0.0.1:{api_port}",
        "/etc/playlode": str(directory),
    }
    for shipped_text, local_text in replacements.items():
        assert shipped_text in site_config
        site_config = site_config.replace(shipped_text, local_text)
    (directory / "site.conf").write_text(site_config)
    (directory / "nginx.conf").write_text(NGINX_MAIN_CONFIG)
    certificate.cert_chain_pems[0].write_to_path(directory / "certificate.pem")
    certificate.private_key_pem.write_to_path(directory / "private-key.pem")

    with runner.run_process("nginx", f"nginx -e stderr -p {directory} -c nginx.conf"):
        wait_until(lambda: is_port_open(port), f"nginx on port={port}")
        yield f"https://127.0.0.1:{port}"


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0
