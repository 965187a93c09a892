from datetime import timedelta

from tests.helpers.arenas import WEEK_START
from tests.helpers.context import START_TIME
from tests.helpers.prizes import DRAW_BODY, DROP_BODY
from tests.helpers.tasks import TASK_BODY

SCHEDULED_BODIES = {
    "tasks": TASK_BODY,
    "drops": DROP_BODY,
    "draws": DRAW_BODY,
    "arenas": {"name": "Crystal Cup", "weekStart": WEEK_START, "teamSize": 3},
}
"""By route segment, a request for content that is live at `START_TIME`."""


def format_time(**offset):
    return (START_TIME + timedelta(**offset)).isoformat()


def create_content(operator, segment, **fields):
    return operator.post(f"/operator/{segment}", SCHEDULED_BODIES[segment] | fields)


def edit_content(operator, segment, content_id, **fields):
    return operator.put(f"/operator/{segment}/{content_id}", SCHEDULED_BODIES[segment] | fields)


def cancel_content(operator, segment, content_id):
    return operator.post(f"/operator/{segment}/{content_id}/cancel")


def list_content(operator, segment, view="current"):
    return operator.get(f"/operator/{segment}?view={view}&limit=100").json["items"]


def start_series(operator, segment, repeat="daily", **fields):
    """Return the id of the series."""
    create_content(operator, segment, repeat=repeat, **fields)
    return list_content(operator, segment)[0]["series"]["id"]


def edit_series(operator, segment, series_id, **fields):
    return edit_content(operator, segment, f"series/{series_id}", **fields)


def stop_series(operator, segment, series_id):
    return operator.post(f"/operator/{segment}/series/{series_id}/stop")
