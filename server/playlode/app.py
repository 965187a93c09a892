from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI

from playlode.accounts.sockets import accept_connection
from playlode.accounts.tokens import init_tokens
from playlode.blueprints import BLUEPRINTS
from playlode.core.database import init_database
from playlode.core.dependencies import Dependencies
from playlode.core.error_handlers import handle_validation_error, register_error_handlers
from playlode.core.errors import ErrorBody
from playlode.core.json_provider import DepthCheckedJsonProvider
from playlode.core.rate_limits import init_rate_limits
from playlode.core.smtp import init_mail
from playlode.core.sockets import init_sockets, socketio
from playlode.ledger.commands import ledger_commands
from playlode.operator_console.content_commands import content_commands
from playlode.operator_console.role_commands import operator_commands

MAX_BODY_BYTES = 64 * 1024


def create_app(dependencies: Dependencies) -> OpenAPI:
    settings = dependencies.settings
    app = OpenAPI(
        "playlode",
        info=Info(title="Playlode API", version="1.0.0"),
        security_schemes={"bearerToken": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorBody,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.extensions["playlode"] = dependencies
    app.json = DepthCheckedJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    init_database(app, settings)
    init_tokens(app, settings)
    init_mail(app, settings)
    init_rate_limits(app, settings)
    init_sockets(app, settings)
    socketio.on_event("connect", accept_connection)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        _register_routes(app, blueprint)
    app.cli.add_command(content_commands)
    app.cli.add_command(ledger_commands)
    app.cli.add_command(operator_commands)
    return app


def _register_routes(app: OpenAPI, blueprint: APIBlueprint) -> None:
    """`register_api` alone drops another blueprint's OpenAPI operations on a shared path."""
    merged_paths = {
        path: app.paths[path].model_copy(update={name: value for name, value in item if value})
        for path, item in blueprint.paths.items()
        if path in app.paths
    }
    app.register_api(blueprint)
    app.paths.update(merged_paths)
