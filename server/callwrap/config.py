from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, FilePath, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class StorageSettings(DatabaseSettings):
    files_directory: Path


class Settings(StorageSettings):
    """Each field is read from the environment variable with the same name in upper case."""

    database_pool_size: int = Field(default=10, ge=1)
    token_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    billing_webhook_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    checkout_url: HttpUrl | None = None

    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    apple_audiences: CommaSeparatedList = []
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_path: FilePath | None = None
    apple_api_url: str = "https://appleid.apple.com"
    google_audiences: CommaSeparatedList = []
    cors_origins: CommaSeparatedList = []
    client_rate_limit: int = Field(default=60, ge=1)

    @model_validator(mode="after")
    def check_apple_key_settings(self) -> Self:
        values = (self.apple_team_id, self.apple_key_id, self.apple_private_key_path)
        if any(values) and not all(values):
            raise ValueError(
                "Set all or none of APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_PATH"
            )
        return self
