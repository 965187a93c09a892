from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import Select

from playlode.core.database import db
from playlode.core.transactions import run_transaction

KeyT = TypeVar("KeyT")


@dataclass(frozen=True)
class PeriodicJob:
    """`run` handles everything that is overdue, so it can run late, twice or concurrently."""

    run: Callable[[], None]
    interval: timedelta


def process_due_items(due_keys: Select[KeyT], process_item: Callable[[KeyT], object]) -> None:
    """Call `process_item` for each selected key, each in its own transaction.

    `process_item` locks its rows and checks that the item is still due. One failing item does not
    block the others; the exceptions are raised in one ExceptionGroup at the end.
    """
    with run_transaction():
        keys = db.session.scalars(due_keys).all()
    _process_each(keys, process_item)


def process_due_chunks(
    due_keys: Select[KeyT], process_chunk: Callable[[Sequence[KeyT]], object], chunk_size: int
) -> None:
    """Like `process_due_items`, where one item is up to `chunk_size` keys."""
    with run_transaction():
        chunks = list(db.session.scalars(due_keys).partitions(chunk_size))
    _process_each(chunks, process_chunk)


def _process_each(keys: Sequence[KeyT], process_item: Callable[[KeyT], object]) -> None:
    errors = []
    for key in keys:
        try:
            with run_transaction():
                process_item(key)
        except Exception as error:
            error.add_note(f"job item key={key}")
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"{len(errors)} of {len(keys)} job items failed", errors)
