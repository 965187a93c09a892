"""The predicate of the `forbid_writes_in_read_requests` fixture."""

import pytest
from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.dialects import postgresql

from playlode.accounts.models import SignIn
from tests.helpers.statements import is_write_or_lock_in_read_request

FORBIDDEN_STATEMENTS = {
    "insert": insert(SignIn),
    "update": update(SignIn),
    "delete": delete(SignIn),
    "exclusive row lock": select(SignIn).with_for_update(key_share=True),
    "shared row lock": select(SignIn).with_for_update(read=True),
    "advisory lock": select(func.pg_advisory_xact_lock(1)),
}


@pytest.mark.parametrize("name", FORBIDDEN_STATEMENTS)
def test_forbidden_statement_is_detected_in_a_get_request(app, name):
    statement = str(FORBIDDEN_STATEMENTS[name].compile(dialect=postgresql.dialect()))

    with app.test_request_context(method="GET"):
        assert is_write_or_lock_in_read_request(statement)
