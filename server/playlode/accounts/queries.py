from sqlalchemy import and_, case, select

from playlode.accounts.models import Role, User, UserStatus
from playlode.accounts.schemas import Account
from playlode.core.statements import USER_ID, inline_enum

ACCOUNT_SELECT = select(*(getattr(User, name) for name in Account.model_fields)).where(
    User.id == USER_ID
)

IS_ELIGIBLE_PLAYER = and_(
    User.role == inline_enum(Role.PLAYER), User.status == inline_enum(UserStatus.ACTIVE)
)
"""Whether a user can be ranked and can win."""

IS_ACTIVE_OPERATOR = and_(User.role == Role.OPERATOR, User.status == UserStatus.ACTIVE)

PUBLIC_DISPLAY_NAME = case(
    (
        User.status.in_([inline_enum(UserStatus.ACTIVE), inline_enum(UserStatus.SUSPENDED)]),
        User.display_name,
    ),
    else_="Former player",
)
"""The name that other players see: it leaves every list as soon as deletion is requested."""
