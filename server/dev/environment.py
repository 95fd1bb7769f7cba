from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from lineflock.settings import DatabaseUrl

SERVER_DIRECTORY = Path(__file__).parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent


class DevEnvironment(BaseSettings):
    """Read from environment variables, else from `.env`, else from `.env.example`."""

    model_config = SettingsConfigDict(
        env_file=(REPOSITORY_DIRECTORY / ".env.example", REPOSITORY_DIRECTORY / ".env"),
        env_ignore_empty=True,
        extra="ignore",
    )

    database_url: DatabaseUrl
    api_port: int
    media_directory: Path = SERVER_DIRECTORY / "instance" / "media"
