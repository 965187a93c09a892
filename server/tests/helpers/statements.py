from sqlalchemy import event

from playlode.core.database import db
from tests.helpers import context


def count_statements(action):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    with context.app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
