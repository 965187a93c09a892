from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from playlode.accounts.models import DeviceLink
from playlode.core.database import acquire_advisory_lock, db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ForbiddenError

MAX_ACCOUNTS_PER_DEVICE = 3


def link_device(user_id: UUID, device_id: str, now: datetime) -> None:
    acquire_advisory_lock(f"device:{device_id}")
    linked_user_ids = list_device_user_ids(device_id)
    if user_id in linked_user_ids:
        return
    if len(linked_user_ids) >= MAX_ACCOUNTS_PER_DEVICE:
        raise ForbiddenError(
            ErrorCode.DEVICE_LIMIT_REACHED,
            f"deviceId already holds account_count={len(linked_user_ids)}",
        )
    db.session.add(DeviceLink(device_id=device_id, user_id=user_id, created_at=now))


def list_device_user_ids(device_id: str) -> list[UUID]:
    return list(
        db.session.scalars(select(DeviceLink.user_id).where(DeviceLink.device_id == device_id))
    )
