from dataclasses import dataclass

from sqlalchemy import Engine, func, insert, select

from dev.schemas import StoredMail
from dev.tables import mails
from playlode.core.dependencies import OutgoingMail

MAX_LISTED_MAILS = 20


@dataclass(frozen=True)
class MailSink:
    """Stores mail for the dev panel's inbox instead of sending it."""

    engine: Engine

    def send_mail(self, mail: OutgoingMail) -> None:
        statement = insert(mails).values(to=mail.recipient, subject=mail.subject, body=mail.body)
        with self.engine.connect() as connection:
            connection.execute(statement)

    def list_mails(self, recipient: str | None) -> list[StoredMail]:
        statement = select(mails).order_by(mails.c.id.desc()).limit(MAX_LISTED_MAILS)
        if recipient is not None:
            statement = statement.where(func.lower(mails.c.to) == func.lower(recipient))
        with self.engine.connect() as connection:
            return [StoredMail.model_validate(row) for row in connection.execute(statement)]
