from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(app):
    """Yield a list that receives the SQL of every statement that app executes."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(app.state.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(app.state.engine.sync_engine, "before_cursor_execute", record_statement)
