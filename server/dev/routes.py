from sqlalchemy import delete

from dev.clocks import AdjustableClock
from dev.databases import delete_all_rows
from dev.demo.accounts import list_demo_logins
from dev.jobs import run_periodic_jobs
from dev.mail_sink import MailSink
from dev.schemas import (
    ClockAdvance,
    ClockReading,
    DemoLoginList,
    DevAccountRequest,
    DevUser,
    MailQuery,
    StoredMailList,
)
from dev.tables import clock_advances, mails
from dev.users import create_dev_user
from playlode.core.database import db
from playlode.core.router import Router
from playlode.core.schemas import Acknowledgement
from playlode.operator_console.content_seed import seed_content


def create_dev_router(clock: AdjustableClock, mail_sink: MailSink) -> Router:
    router = Router("dev")

    @router.get("/dev/clock")
    def read_clock() -> ClockReading:
        return ClockReading(server_time=clock.get_time())

    @router.post("/dev/clock")
    def advance_clock(body: ClockAdvance) -> ClockReading:
        clock.advance_time(body.advance_seconds)
        run_periodic_jobs()
        return ClockReading(server_time=clock.get_time())

    @router.get("/dev/mail")
    def list_mails(query: MailQuery) -> StoredMailList:
        return StoredMailList(items=mail_sink.list_mails(query.to))

    @router.post("/dev/users")
    def create_user(body: DevAccountRequest) -> DevUser:
        return create_dev_user(body, body.email, body.avatar_key)

    @router.get("/dev/logins")
    def list_logins() -> DemoLoginList:
        return DemoLoginList(items=list_demo_logins())

    @router.delete("/dev/data")
    def delete_data() -> Acknowledgement:
        delete_all_rows()
        db.session.execute(delete(mails))
        db.session.execute(delete(clock_advances))
        return Acknowledgement()

    @router.post("/dev/content")
    def create_content() -> Acknowledgement:
        seed_content()
        return Acknowledgement()

    return router
