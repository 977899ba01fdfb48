from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from tallywave.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevSettings(Settings):
    """Defaults for development and tests. The environment and the root `.env` override them."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql:///tallywave_dev"
    token_secret: SecretStr = SecretStr("development-only-token-secret-0123456789")
