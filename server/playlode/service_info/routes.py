from sqlalchemy import select

from playlode.accounts.email_codes import RESEND_INTERVAL_SECONDS
from playlode.core.database import db
from playlode.core.dependencies import get_settings
from playlode.core.router import Router
from playlode.core.schemas import Acknowledgement
from playlode.service_info.schemas import ServiceInfo

router = Router("serviceInfo")


@router.get("/health")
def check_health() -> Acknowledgement:
    db.session.execute(select(1))
    return Acknowledgement()


@router.get("/service-info")
def get_service_info() -> ServiceInfo:
    settings = get_settings()
    return ServiceInfo(
        support_email=settings.support_email,
        sponsor_name=settings.sponsor_name,
        code_resend_seconds=RESEND_INTERVAL_SECONDS,
    )
