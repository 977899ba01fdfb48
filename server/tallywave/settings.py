from pydantic import Field, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    unpaid_quota_mb: PositiveInt = 200
    paid_quota_mb: PositiveInt = 10_000
    # The app abandons a request after 15 seconds.
    body_timeout_seconds: PositiveFloat = 20
