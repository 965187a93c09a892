"""Keyset pagination with opaque, signed cursors."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from pydantic import Field
from sqlalchemy import Row, Select, cast, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from playlode.core.database import db
from playlode.core.dependencies import get_settings
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.core.schemas import ApiModel, ParameterModel

ItemT = TypeVar("ItemT")
SortColumns = Sequence[InstrumentedAttribute[Any]]


class PageQuery(ParameterModel):
    cursor: str | None = Field(default=None, max_length=512)
    limit: int = Field(default=30, ge=1, le=100)


class Page(ApiModel, Generic[ItemT]):
    """Subclass it to name the schema: `class LedgerPage(Page[LedgerItem])`."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage:
    items: Sequence[Row[*tuple[Any, ...]]]
    next_cursor: str | None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    query: PageQuery,
    *,
    is_descending: bool = True,
) -> RowPage:
    """Return the rows after `query.cursor`. `sort_columns` must be non-null and jointly unique."""
    serializer = URLSafeSerializer(
        get_settings().secret_key.get_secret_value(), salt=",".join(map(str, sort_columns))
    )
    if query.cursor is not None:
        values = _decode_cursor(serializer, query.cursor)
        cursor_key = tuple_(
            *(
                cast(literal(value), column.type)
                for value, column in zip(values, sort_columns, strict=True)
            )
        )
        sort_key = tuple_(*sort_columns)
        statement = statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )

    rows = db.session.execute(
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(query.limit + 1)
    ).all()
    if len(rows) <= query.limit:
        return RowPage(rows, None)
    last_sort_values = rows[query.limit - 1][-len(sort_columns) :]
    return RowPage(rows[: query.limit], serializer.dumps(list(map(str, last_sort_values))))


def _decode_cursor(serializer: URLSafeSerializer, cursor: str) -> list[str]:
    try:
        return list(serializer.loads(cursor))
    except BadData:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED, "cursor signature is invalid", field_name="cursor"
        ) from None
