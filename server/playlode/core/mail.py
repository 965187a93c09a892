from playlode.core.dependencies import OutgoingMail, get_dependencies
from playlode.core.transactions import run_after_commit


def send_mail_after_commit(
    recipient: str, subject: str, body: str, *, should_retry: bool = False
) -> None:
    mail = OutgoingMail(recipient=recipient, subject=subject, body=body, should_retry=should_retry)
    run_after_commit(lambda: get_dependencies().mailer.send_mail(mail))
