from datetime import datetime

from sqlalchemy import Select, case, func, or_, select

from playlode.core.dependencies import get_current_time
from playlode.core.pagination import RowPage, fetch_page
from playlode.core.statements import select_json_object
from playlode.recurrence.models import ScheduledContent, Series
from playlode.recurrence.schemas import ScheduleQuery, ScheduleStatus, ScheduleView


def fetch_schedule_page(model: type[ScheduledContent], query: ScheduleQuery) -> RowPage:
    """Return the columns of `model`, with the `status` and `series` of `ScheduledRecord`."""
    now = get_current_time()
    status = case(
        (model.is_cancelled, ScheduleStatus.CANCELLED.value),
        (model.closes_at <= now, ScheduleStatus.ENDED.value),
        (model.opens_at <= now, ScheduleStatus.LIVE.value),
        else_=ScheduleStatus.SCHEDULED.value,
    )
    running_series = (
        select(Series.id, Series.frequency)
        .where(Series.id == model.series_id, ~Series.is_stopped)
        .correlate(model)
    )
    statement = select(
        model.__table__, status.label("status"), select_json_object(running_series).label("series")
    )

    is_past = or_(model.is_cancelled, model.closes_at <= now)
    conditions = {
        ScheduleView.CURRENT: ~is_past,
        ScheduleView.REPEATING: model.sequence_number.in_(_select_next_occurrences(model, now)),
        ScheduleView.PAST: is_past,
    }
    return fetch_page(
        statement.where(conditions[query.view]),
        [model.opens_at, model.sequence_number],
        query,
        is_descending=query.view is ScheduleView.PAST,
    )


def _select_next_occurrences(model: type[ScheduledContent], now: datetime) -> Select[int]:
    """Select a `sequence_number` for each running series: its next occurrence, or else its last."""
    next_number = func.min(model.sequence_number).filter(~model.is_cancelled, model.opens_at > now)
    return (
        select(func.coalesce(next_number, func.max(model.sequence_number)))
        .join_from(model, Series)
        .where(~Series.is_stopped)
        .group_by(Series.id)
    )
