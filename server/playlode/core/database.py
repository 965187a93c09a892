from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from psycopg import RawCursor
from pydantic import BaseModel
from sqlalchemy import DateTime, Enum, MetaData, Select, Text, bindparam, func, select
from sqlalchemy.orm import DeclarativeBase, mapped_column

from playlode.core.errors import RowNotFoundError
from playlode.core.settings import Settings


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]

ModelT = TypeVar("ModelT", bound=Base)


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.get_sqlalchemy_url()
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "hide_parameters": True,
        # PostgreSQL's own placeholders, which RawCursor passes through. The default cursor parses
        # a statement as long as Home's again on every execution.
        "paramstyle": "numeric_dollar",
        "connect_args": {
            "connect_timeout": 5,
            "cursor_factory": RawCursor,
            "options": "-c timezone=UTC",
        },
    }
    db.init_app(app)


def get_row(model: type[ModelT], row_id: UUID) -> ModelT:
    row = db.session.get(model, row_id)
    if row is None:
        raise RowNotFoundError(model, row_id)
    return row


def get_own_row(model: type[ModelT], row_id: UUID, user_id: UUID) -> ModelT:
    """For a model with a `user_id`. Another user's row raises the same error as a missing row."""
    row = db.session.scalar(select(model).filter_by(id=row_id, user_id=user_id))
    if row is None:
        raise RowNotFoundError(model, row_id)
    return row


def lock_row(model: type[ModelT], row_id: UUID) -> ModelT:
    """Lock a row FOR NO KEY UPDATE and return its current values. Lock users first."""
    row: ModelT | None = db.session.scalar(_build_lock_select(model), {"row_id": row_id})
    if row is None:
        raise RowNotFoundError(model, row_id)
    return row


@cache
def _build_lock_select(model: type[ModelT]) -> Select[ModelT]:
    return (
        select(model)
        .filter_by(id=bindparam("row_id"))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def assign_columns(row: Base, request: BaseModel) -> None:
    """Copy each field of `request` to the column of the same name."""
    for name, value in request:
        setattr(row, name, value)


def acquire_advisory_lock(lock_name: str, *, is_shared: bool = False) -> None:
    """Serialize transactions on a resource that has no row to lock, until the transaction ends."""
    lock_function = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    db.session.execute(select(lock_function(func.hashtextextended(lock_name, 0))))
