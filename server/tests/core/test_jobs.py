import pytest
from sqlalchemy import func, select

from playlode.core.jobs import process_due_items


def test_failed_item_does_not_stop_the_later_items(app):
    processed_keys = []

    def process_item(key):
        if key == 1:
            raise RuntimeError
        processed_keys.append(key)

    with app.app_context(), pytest.raises(ExceptionGroup):
        process_due_items(select(func.generate_series(1, 3)), process_item)

    assert processed_keys == [2, 3]
