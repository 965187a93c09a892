from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str

    def get_sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_namespace: str = "playlode"
    secret_key: SecretStr = Field(min_length=32)
    encryption_key: SecretStr = Field(min_length=32)
    smtp_host: str
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    games_directory: Path
    support_email: str
    sponsor_name: str
    trusted_proxy_count: int = Field(default=1, ge=1)
    auth_rate_limit: str = "30/minute"
