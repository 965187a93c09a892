from pathlib import Path
from typing import Self

from pydantic import SecretStr, model_validator

from playlode.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """Defaults for a developer's machine. The environment overrides them."""

    database_url: str = "postgresql://127.0.0.1:5432/playlode_dev"
    database_pool_size: int = 5
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0000000000")
    encryption_key: SecretStr = SecretStr("development-only-encryption-key-000000")
    smtp_host: str = "127.0.0.1"
    games_directory: Path = SERVER_DIRECTORY.parent / "games" / "dist"
    support_email: str = "support@playlode.example"
    sponsor_name: str = "Playlode"
    auth_rate_limit: str = "600/minute"

    @model_validator(mode="after")
    def set_redis_namespace(self) -> Self:
        """Isolate the jobs and events of servers that share one Redis."""
        self.redis_namespace = str(self.get_sqlalchemy_url().database)
        return self


def create_suffixed_settings(database_suffix: str) -> DevSettings:
    """Return the settings for a separate database on the development database's server."""
    url = DevSettings().get_sqlalchemy_url()
    url = url.set(database=f"{url.database}_{database_suffix}")
    return DevSettings(database_url=url.render_as_string(hide_password=False))
