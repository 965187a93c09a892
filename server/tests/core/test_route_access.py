"""Each route's access rule, over the whole URL map."""

import re
from uuid import uuid4

import pytest
from flask import Flask

from playlode.accounts.models import Role
from playlode.blueprints import BLUEPRINTS
from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_player, suspend_user, update_user

PUBLIC_RULES = {
    "/auth/codes",
    "/auth/codes/verify",
    "/auth/display-name/check",
    "/auth/password",
    "/auth/referral-code/check",
    "/auth/session",
    "/delete-account",
    "/delete-account/confirm",
    "/delete-account/static/<path:filename>",
    "/games/<path:file_path>",
    "/health",
    "/service-info",
}


def list_routes():
    app = Flask(__name__, static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return sorted(
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    )


ROUTES = list_routes()
PUBLIC_ROUTES = [(method, rule) for method, rule in ROUTES if rule in PUBLIC_RULES]
PRIVATE_ROUTES = [(method, rule) for method, rule in ROUTES if rule not in PUBLIC_RULES]
OPERATOR_ROUTES = [(method, rule) for method, rule in ROUTES if rule.startswith("/operator/")]


def call_route(client, method, rule):
    return client.send_request(method, re.sub("<[^>]+>", str(uuid4()), rule))


@pytest.mark.parametrize(("method", "rule"), PUBLIC_ROUTES)
def test_public_route_needs_no_token(guest, method, rule):
    assert call_route(guest, method, rule).status_code not in (401, 403, 500)


@pytest.mark.parametrize(("method", "rule"), PRIVATE_ROUTES)
def test_private_route_refuses_a_guest(guest, method, rule):
    assert get_refusal(call_route(guest, method, rule)) == (401, "token_invalid")


@pytest.mark.parametrize(("method", "rule"), OPERATOR_ROUTES)
def test_operator_route_refuses_a_player(method, rule):
    assert get_refusal(call_route(create_player(), method, rule)) == (403, "operator_required")


def test_role_change_applies_from_the_next_request(operator):
    update_user(operator, role=Role.PLAYER)

    assert get_refusal(operator.get("/operator/dashboard")) == (403, "operator_required")


def test_suspended_operator_is_refused(operator):
    suspend_user(operator)

    assert get_refusal(operator.get("/operator/dashboard")) == (403, "account_suspended")
