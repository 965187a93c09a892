from sqlalchemy import select

from playlode.core.database import db
from playlode.core.router import Router
from playlode.core.schemas import Acknowledgement
from playlode.service_info import service
from playlode.service_info.schemas import ServiceInfo

router = Router("serviceInfo")


@router.get("/health")
def check_health() -> Acknowledgement:
    db.session.execute(select(1))
    return Acknowledgement()


@router.get("/service-info")
def get_service_info() -> ServiceInfo:
    return service.get_service_info()
