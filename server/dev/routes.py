from dev.clocks import AdjustableClock
from dev.demo.accounts import list_demo_logins
from dev.jobs import run_periodic_jobs
from dev.mail_sink import MailSink
from dev.schemas import (
    ClockAdvance,
    ClockReading,
    DemoLoginList,
    DevUser,
    DevUserRequest,
    MailQuery,
    StoredMailList,
)
from dev.users import create_dev_user
from playlode.core.router import Router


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
    def create_user(body: DevUserRequest) -> DevUser:
        return create_dev_user(body)

    @router.get("/dev/logins")
    def list_logins() -> DemoLoginList:
        return DemoLoginList(items=list_demo_logins())

    return router
