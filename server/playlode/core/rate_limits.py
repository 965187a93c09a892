from flask import Blueprint, Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from playlode.core.dependencies import get_settings
from playlode.core.settings import Settings
from playlode.core.sockets import REDIS_TIMEOUTS

# When Redis fails, only the first failing request falls back to memory. Without swallow_errors,
# the other requests that were waiting for Redis would answer 500.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)
_limited_blueprint_names: set[str] = set()


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        # Unlike RATELIMIT_KEY_PREFIX, `key_prefix` also confines `limiter.reset` to the namespace.
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_namespace}:limits",
            **REDIS_TIMEOUTS,
        },
    )
    limiter.init_app(app)


def limit_by_address(blueprint: Blueprint) -> None:
    """Apply AUTH_RATE_LIMIT to each route of `blueprint`, per client address."""
    limiter.limit(lambda: get_settings().auth_rate_limit)(blueprint)
    _limited_blueprint_names.add(blueprint.name)


@limiter.request_filter
def _is_exempt_request() -> bool:
    """Skip the limiter's per-request lookup on the routes that have no limit."""
    return request.blueprint not in _limited_blueprint_names
