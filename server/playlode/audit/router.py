from typing import Any

from flask import request
from pydantic.alias_generators import to_camel

from playlode.accounts.guards import Principal, UserRouter, get_current_user_id
from playlode.accounts.models import Role, User
from playlode.accounts.users import require_active
from playlode.audit.models import AuditEntry
from playlode.core.database import db, get_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ForbiddenError
from playlode.core.idempotency import is_replayed_request
from playlode.core.router import READ_METHODS, Handler
from playlode.core.schemas import ApiModel


class OperatorRouter(UserRouter):
    """Routes for active operators. Each write adds an audit entry in the same transaction.

    The entry's target is the `id` in the path or, for a route that creates, in the response.
    """

    def authorize_principal(self, principal: Principal) -> None:
        if principal.role is not Role.OPERATOR:
            raise ForbiddenError(
                ErrorCode.OPERATOR_REQUIRED, f"role={principal.role}, expected {Role.OPERATOR}"
            )
        require_active(get_row(User, principal.user_id))

    def call_handler(self, handler: Handler, arguments: dict[str, Any]) -> ApiModel:
        response = super().call_handler(handler, arguments)
        if request.method not in READ_METHODS and not is_replayed_request():
            db.session.add(
                AuditEntry(
                    operator_id=get_current_user_id(),
                    action=to_camel(handler.__name__),
                    target_id=getattr(arguments.get("path", response), "id", None),
                    created_at=get_current_time(),
                )
            )
        return response
