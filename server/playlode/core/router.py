from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any, ClassVar, get_type_hints

from flask import Response
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.tag import Tag
from pydantic.alias_generators import to_camel

from playlode.core.errors import ErrorBody
from playlode.core.schemas import ApiModel
from playlode.core.transactions import run_transaction

Handler = Callable[..., ApiModel]
HandlerDecorator = Callable[[Handler], Handler]

READ_METHODS = ("GET", "HEAD")
"""The handlers of these methods must not write or lock: they can run in autocommit mode."""


class Router:
    """A group of JSON routes that need no sign-in; subclasses add the access rules.

    A handler declares its input as `path`, `query`, `header` and `body` parameters, and runs in one
    transaction. Its name is the OpenAPI operation id, and its return type the response schema.
    """

    security: ClassVar[list[dict[str, list[str]]]] = []

    def __init__(self, feature_name: str) -> None:
        """`feature_name` is the routes' OpenAPI tag, and so their cache tag in the app."""
        self.blueprint = APIBlueprint(
            f"{feature_name}:{type(self).__name__}",
            __name__,
            abp_tags=[Tag(name=feature_name)],
            abp_security=self.security,
            abp_responses={"422": ErrorBody, "4XX": ErrorBody, "5XX": ErrorBody},
        )

    def get(self, rule: str) -> HandlerDecorator:
        return self._add_route(self.blueprint.get, rule, HTTPStatus.OK)

    def post(self, rule: str, status: HTTPStatus = HTTPStatus.OK) -> HandlerDecorator:
        return self._add_route(self.blueprint.post, rule, status)

    def put(self, rule: str) -> HandlerDecorator:
        return self._add_route(self.blueprint.put, rule, HTTPStatus.OK)

    def patch(self, rule: str) -> HandlerDecorator:
        return self._add_route(self.blueprint.patch, rule, HTTPStatus.OK)

    def delete(self, rule: str) -> HandlerDecorator:
        return self._add_route(self.blueprint.delete, rule, HTTPStatus.OK)

    def call_handler(self, handler: Handler, arguments: dict[str, Any]) -> ApiModel:
        """Run inside the request's transaction. Subclasses can extend it."""
        return handler(**arguments)

    def _add_route(
        self, declare_route: Callable[..., Any], rule: str, status: HTTPStatus
    ) -> HandlerDecorator:
        def register_handler(handler: Handler) -> Handler:
            @wraps(handler)
            def handle_request(**arguments: object) -> Response:
                with run_transaction():
                    response_json = self.call_handler(handler, arguments).model_dump_json()
                return Response(response_json, status, mimetype="application/json")

            declare_route(
                rule,
                operation_id=to_camel(handler.__name__),
                responses={status: get_type_hints(handler)["return"]},
            )(handle_request)
            return handler

        return register_handler
