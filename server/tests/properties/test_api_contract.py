"""Schemathesis sends valid and invalid requests to every route of openapi.json."""

from unittest.mock import patch

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy.orm import Session

from dev.databases import delete_all_rows
from dev.settings import SERVER_DIRECTORY
from playlode.core.rate_limits import limiter
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_operator, create_player
from tests.properties.real_values import create_real_values

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=CONFIG)
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
# An operator's route refuses a player before it reads any input.
PLAYER_LABELS = [label for label in OPERATIONS if " /operator/" not in label]
# Half of the profile's examples, because most routes run once for each role.
EXAMPLE_SETTINGS = settings(max_examples=settings().max_examples // 2)


@pytest.fixture(scope="module", autouse=True)
def isolate_test(app, dependencies):
    """The tests share one set of records, because none of their requests is committed."""
    dependencies.clock.time = START_TIME
    yield
    with open_transaction():
        delete_all_rows()


@pytest.fixture(scope="module")
def player():
    return create_player(xp_balance=50_000, ticket_balance=100)


@pytest.fixture(scope="module")
def operator():
    return create_operator()


@pytest.fixture(scope="module")
def real_values(player, operator):
    return create_real_values(player, operator)


def draw_case(data, operation, real_values):
    """Return an invalid case, a valid one or, most often, a valid one that names real records."""
    kind = data.draw(st.sampled_from(["real", "real", "real", "valid", "invalid"]))
    has_input = operation.body or operation.query or operation.path_parameters
    mode = GenerationMode.NEGATIVE if kind == "invalid" and has_input else GenerationMode.POSITIVE
    case = data.draw(operation.as_strategy(mode))
    if kind == "real":
        insert_real_values(data, case, real_values)
    return case


def insert_real_values(data, case, real_values):
    if "{id}" in case.path:
        collection_path = case.path.removeprefix("/operator").partition("/{id}")[0]
        case.path_parameters["id"] = data.draw(st.sampled_from(real_values[collection_path]))
    for fields in (case.query, case.body):
        if isinstance(fields, dict):
            for name in sorted(fields.keys() & real_values.keys()):
                fields[name] = data.draw(st.sampled_from([*real_values[name], fields[name]]))


def check_response(app, user, case):
    token = user.refresh_token if case.path == "/auth/refresh" else user.access_token
    limiter.reset()
    # The end of the request then rolls back, so every example reads the same records.
    with patch.object(Session, "commit", Session.flush):
        response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})
    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("label", PLAYER_LABELS)
@given(data=st.data())
@EXAMPLE_SETTINGS
def test_response_to_a_player_follows_the_schema(app, player, real_values, label, data):
    check_response(app, player, draw_case(data, OPERATIONS[label], real_values))


@pytest.mark.parametrize("label", OPERATIONS)
@given(data=st.data())
@EXAMPLE_SETTINGS
def test_response_to_an_operator_follows_the_schema(app, operator, real_values, label, data):
    check_response(app, operator, draw_case(data, OPERATIONS[label], real_values))
