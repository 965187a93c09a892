from flask_jwt_extended import JWTManager
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from jwt import Key

from playlode.accounts.sockets import accept_connection
from playlode.blueprints import BLUEPRINTS
from playlode.core.database import db
from playlode.core.dependencies import Dependencies
from playlode.core.error_handlers import handle_validation_error, register_error_handlers
from playlode.core.errors import ErrorBody
from playlode.core.mail import init_mail
from playlode.core.rate_limits import init_rate_limits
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
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        JWT_SECRET_KEY=Key.load(settings.secret_key.get_secret_value(), "HS256"),
        # Tokens never travel in cookies, so they need no CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
        # Tolerates the clock difference between the hosts that issue and verify a token.
        JWT_DECODE_LEEWAY=5,
        SQLALCHEMY_DATABASE_URI=settings.get_sqlalchemy_url(),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
    )
    db.init_app(app)
    JWTManager(app)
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
