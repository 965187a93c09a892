import json
import logging

from playlode.core.logs import JsonFormatter


def format_error(error):
    record = logging.makeLogRecord(
        {"msg": "job raised %r", "args": (error,), "exc_info": (type(error), error, None)}
    )
    return JsonFormatter().format(record)


def test_exception_text_is_not_logged():
    assert "nova@example.com" not in format_error(ValueError("nova@example.com"))


def test_exception_group_is_logged_with_the_types_of_its_members():
    entry = json.loads(format_error(ExceptionGroup("job items failed", [KeyError()])))

    assert [cause["type"] for cause in entry["exception"]["causes"]] == ["builtins.KeyError"]
