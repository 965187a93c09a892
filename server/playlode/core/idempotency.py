"""Makes a retried request that spends or creates take effect once."""

from collections.abc import Callable
from datetime import datetime, timedelta
from secrets import token_hex
from uuid import UUID

from flask import g, request
from pydantic import Field
from sqlalchemy import ForeignKey, bindparam, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.crypto import compute_digest
from playlode.core.database import Base, db
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.core.schemas import ParameterModel, RequestModel
from playlode.core.statements import execute_statement
from playlode.core.transactions import run_transaction

RECORD_RETENTION = timedelta(days=14)


class IdempotencyHeader(ParameterModel):
    idempotency_key: str = Field(alias="Idempotency-Key", min_length=1, max_length=128)


class OptionalIdempotencyHeader(IdempotencyHeader):
    """A request without the header gets a random key, so it is never a replay."""

    idempotency_key: str = Field(
        alias="Idempotency-Key", min_length=1, max_length=128, default_factory=token_hex
    )


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[str]
    result_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


_RECORD_INSERT = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)
_RECORD_UPDATE = update(IdempotencyRecord).filter_by(
    user_id=bindparam("record_user_id"), key=bindparam("record_key")
)


def run_idempotently(
    user_id: UUID,
    header: IdempotencyHeader,
    body: RequestModel | None,
    operation: Callable[[], UUID],
) -> UUID:
    """Run `operation` unless this key already ran it, and return the id of what it created.

    A concurrent request with the same key waits on the insert until the first one ends. A refused
    request rolls its record back, so its key can be used again.
    """
    key = header.idempotency_key
    request_digest = compute_digest(f"{request.path} {body.model_dump_json() if body else ''}")
    column_values = {
        "user_id": user_id,
        "key": key,
        "request_digest": request_digest,
        "created_at": get_current_time(),
    }
    is_new_key = execute_statement(_RECORD_INSERT, column_values).first() is not None
    if is_new_key:
        result_id = operation()
        execute_statement(
            _RECORD_UPDATE, {"record_user_id": user_id, "record_key": key, "result_id": result_id}
        )
        return result_id

    record = db.session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_digest != request_digest or record.result_id is None:
        raise UnprocessableError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED, f"Idempotency-Key={key} was used for another request"
        )
    g.is_replayed_request = True
    return record.result_id


def is_replayed_request() -> bool:
    return "is_replayed_request" in g


def purge_idempotency_records() -> None:
    with run_transaction():
        cutoff = get_current_time() - RECORD_RETENTION
        db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))
