"""Starting, extending, editing and stopping a series of any content type."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Generic
from uuid import UUID

from sqlalchemy import select

from playlode.core.database import db, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, NotFoundError
from playlode.core.jobs import process_due_items
from playlode.recurrence.models import Frequency, ScheduledContent, Series
from playlode.recurrence.rules import (
    LEAD_TIME,
    PERIOD_DURATIONS,
    TermsT,
    get_period_start,
    move_to_period,
    validate_repeatable,
)


@dataclass(frozen=True)
class ContentType(Generic[TermsT]):
    """The functions with which a feature creates, edits and cancels one of its rows."""

    model: type[ScheduledContent]
    terms_schema: type[TermsT]
    create: Callable[[TermsT], ScheduledContent]
    update: Callable[[UUID, TermsT], object]
    cancel: Callable[[UUID], object]


def schedule_content(
    content_type: ContentType[TermsT], request: TermsT, frequency: Frequency | None
) -> UUID:
    """Create content and return its id. With a `frequency`, it is the first of a series."""
    terms = content_type.terms_schema.model_validate(request.model_dump(exclude={"repeat"}))
    content = content_type.create(terms)
    if frequency is not None:
        next_terms = terms.shift_window(PERIOD_DURATIONS[frequency])
        _link_occurrence(start_series(content_type, next_terms, frequency), content)
    return content.id


def start_series(content_type: ContentType[TermsT], terms: TermsT, frequency: Frequency) -> Series:
    validate_repeatable(terms.get_window(), frequency)
    series = Series(content_table=content_type.model.__tablename__, frequency=frequency)
    _store_next_terms(series, terms)
    db.session.add(series)
    db.session.flush()
    _extend_series(content_type, series.id)
    return series


def create_due_occurrences(content_type: ContentType[TermsT]) -> None:
    due_ids = select(Series.id).where(
        Series.content_table == content_type.model.__tablename__,
        ~Series.is_stopped,
        Series.next_opens_at <= get_current_time() + LEAD_TIME,
    )
    process_due_items(
        due_ids.order_by(Series.sequence_number), partial(_extend_series, content_type)
    )


def update_series(content_type: ContentType[TermsT], series_id: UUID, terms: TermsT) -> None:
    """Apply `terms` to the occurrences that have not opened. Each stays in its own period."""
    series = _lock_running_series(content_type, series_id)
    validate_repeatable(terms.get_window(), series.frequency)
    next_period_start = get_period_start(series.next_opens_at, series.frequency)
    _store_next_terms(series, move_to_period(terms, series.frequency, next_period_start))

    for occurrence in _lock_unopened_occurrences(content_type.model, series):
        assert occurrence.period_start is not None
        occurrence_terms = move_to_period(terms, series.frequency, occurrence.period_start)
        if occurrence_terms.get_window().closes_at > get_current_time():
            content_type.update(occurrence.id, occurrence_terms)
        else:
            content_type.cancel(occurrence.id)


def stop_series(content_type: ContentType[TermsT], series_id: UUID) -> None:
    series = _lock_running_series(content_type, series_id)
    series.is_stopped = True
    for occurrence in _lock_unopened_occurrences(content_type.model, series):
        content_type.cancel(occurrence.id)


def _extend_series(content_type: ContentType[TermsT], series_id: UUID) -> None:
    """Create the occurrences that open within `LEAD_TIME`, skipping any that would have ended."""
    series = lock_row(Series, series_id)
    now = get_current_time()
    if series.is_stopped or series.next_opens_at > now + LEAD_TIME:
        return
    terms = content_type.terms_schema.model_validate(series.next_terms)
    while terms.get_window().opens_at <= now + LEAD_TIME:
        if terms.get_window().closes_at > now:
            _link_occurrence(series, content_type.create(terms))
        terms = terms.shift_window(PERIOD_DURATIONS[series.frequency])
    _store_next_terms(series, terms)


def _link_occurrence(series: Series, content: ScheduledContent) -> None:
    # The database computes `opens_at` for tasks and arenas.
    db.session.flush()
    content.series_id = series.id
    content.period_start = get_period_start(content.opens_at, series.frequency)


def _store_next_terms(series: Series, terms: TermsT) -> None:
    series.next_terms = terms.model_dump(mode="json")
    series.next_opens_at = terms.get_window().opens_at


def _lock_running_series(content_type: ContentType[TermsT], series_id: UUID) -> Series:
    series = lock_row(Series, series_id)
    if series.content_table != content_type.model.__tablename__:
        raise NotFoundError(f"series_id={series_id} has content_table={series.content_table}")
    if series.is_stopped:
        raise ConflictError(ErrorCode.CONTENT_ENDED, f"series_id={series_id} is stopped")
    return series


def _lock_unopened_occurrences(
    model: type[ScheduledContent], series: Series
) -> Sequence[ScheduledContent]:
    statement = (
        select(model)
        .where(model.series_id == series.id, ~model.is_cancelled)
        .where(model.opens_at > get_current_time())
        .order_by(model.sequence_number)
        .with_for_update(key_share=True)
    )
    return db.session.scalars(statement).all()
