"""Inspection of the SQL statements that this process executes."""

import re
from contextlib import contextmanager

from flask import has_request_context, request
from sqlalchemy import Engine, event

from playlode.core.router import READ_METHODS

# UPDATE and SHARE also match the row locks, such as FOR NO KEY UPDATE.
_WRITE_OR_LOCK_PATTERN = re.compile(r"\b(INSERT|UPDATE|DELETE|LOCK|SHARE)\b|advisory")


@contextmanager
def record_statements(predicate=lambda statement: True):
    """Yield a list that collects each executed statement for which `predicate` is true."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        if predicate(statement):
            statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


def count_statements(action):
    with record_statements() as statements:
        action()
    return len(statements)


def is_write_or_lock_in_read_request(statement):
    is_read_request = has_request_context() and request.method in READ_METHODS
    return is_read_request and _WRITE_OR_LOCK_PATTERN.search(statement) is not None
