import pytest

from tests.helpers.clients import get_field_refusal
from tests.helpers.content import create_content, list_content


@pytest.mark.parametrize("opens_at", ["2000-01-01T00:00:00+05:00", "2999-12-31T23:00:00-05:00"])
def test_time_whose_utc_year_is_out_of_range_is_refused(operator, opens_at):
    response = create_content(operator, "drops", opensAt=opens_at)

    assert get_field_refusal(response) == ("validation_failed", "opensAt")


def test_series_can_start_on_the_last_accepted_date(operator):
    create_content(operator, "tasks", date="2999-12-31", repeat="daily")

    assert len(list_content(operator, "tasks")) == 1
