from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr

from callwrap.config import CommaSeparatedList, DatabaseSettings, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql:///callwrap"


class DevSettings(DevDatabaseSettings, Settings):
    files_directory: Path = SERVER_DIRECTORY / ".data" / "files"
    token_secret: SecretStr = SecretStr("dev-token-secret-not-for-production")
    billing_webhook_secret: SecretStr = SecretStr("dev-webhook-secret")
    mail_from: str = "Callwrap <no-reply@example.com>"
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    cors_origins: CommaSeparatedList = Field(default=["*"])
    # A whole test suite runs from one address.
    client_rate_limit: int = 1_000_000
