import re
from dataclasses import dataclass, field


@dataclass
class MailRecorder:
    mails: list = field(default_factory=list)

    def send_mail(self, mail):
        self.mails.append(mail)

    def get_latest_code(self):
        return re.search(r"\d{6}", self.mails[-1].body).group()


@dataclass
class RecordedEvent:
    name: str
    payload: dict
    room: str | None


@dataclass
class EventRecorder:
    events: list = field(default_factory=list)

    def record_event(self, name, payload, to=None):
        self.events.append(RecordedEvent(name, payload, to))

    def list_payloads(self, name):
        return [event.payload for event in self.events if event.name == name]
