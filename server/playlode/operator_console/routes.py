from playlode.audit.router import OperatorRouter
from playlode.core.pagination import PageQuery
from playlode.operator_console import audit_log, dashboard
from playlode.operator_console.schemas import AuditPage, Dashboard

router = OperatorRouter("console")


@router.get("/operator/dashboard")
def get_dashboard() -> Dashboard:
    return dashboard.get_dashboard()


@router.get("/operator/audit-log")
def list_audit_entries(query: PageQuery) -> AuditPage:
    return audit_log.list_entries(query)
