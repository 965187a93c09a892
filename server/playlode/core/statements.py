"""Utilities for the selects that are built once, at import, and combined for Home."""

from collections.abc import Mapping
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Date,
    DateTime,
    Executable,
    Integer,
    Result,
    Select,
    TextClause,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
    text,
)
from sqlalchemy.dialects.postgresql.base import PGDialect

from playlode.core.database import db

AnySelect = Select[*tuple[Any, ...]]

USER_ID: BindParameter[UUID] = bindparam("user_id", type_=Uuid)
NOW: BindParameter[datetime] = bindparam("now", type_=DateTime(timezone=True))
TODAY: BindParameter[date] = bindparam("today", type_=Date)


def execute_statement(
    statement: Executable, parameters: Mapping[str, object]
) -> Result[*tuple[Any, ...]]:
    """Like `db.session.execute`, without the ORM's overhead. Rows hold columns, never models."""
    session = db.session()
    session.flush()
    return session.connection().execute(statement, parameters)


def execute_for_user(
    statement: Executable, user_id: UUID, now: datetime
) -> Result[*tuple[Any, ...]]:
    """Execute a select that uses `USER_ID`, `NOW` or `TODAY`."""
    return execute_statement(statement, {"user_id": user_id, "now": now, "today": now.date()})


def precompile_select(statement: AnySelect) -> TextClause:
    """Render a long select once. SQLAlchemy otherwise hashes its whole tree on every execution.

    Its columns get psycopg's own conversions and none of SQLAlchemy's, which suits JSON.
    """
    compiled = statement.compile(dialect=PGDialect(paramstyle="named"))  # type: ignore[no-untyped-call]
    parameters = (
        bindparam(name, bind.value, bind.type, required=bind.required)
        for bind, name in compiled.bind_names.items()
    )
    # `text` does not recognize a parameter that a cast follows without a space.
    return text(compiled.string.replace("::", " ::")).bindparams(*parameters)


def inline_integer(value: int) -> ColumnElement[int]:
    """For a constant LIMIT: with a bound one, PostgreSQL plans the statement on every execution."""
    return literal_column(str(value), Integer)


def inline_enum(member: StrEnum) -> ColumnElement[str]:
    """For a constant that nearly every row matches: a bound one prevents plan reuse too."""
    return literal_column(f"'{member.value}'")


def select_json_object(statement: AnySelect) -> ColumnElement[Any]:
    """Wrap a select of at most one row as a column that holds a JSON object, or null."""
    return select(func.to_json(statement.subquery().table_valued())).scalar_subquery()


def select_json_array(statement: AnySelect) -> ColumnElement[Any]:
    """Wrap a select as a column that holds a JSON array of its rows, in their order."""
    return func.to_json(func.array(select_json_object(statement)))
