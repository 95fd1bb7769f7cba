"""The settings that every entry point passes to `create_app`."""

import re
from pathlib import Path
from typing import Annotated, TypeVar

from flask import current_app
from pydantic import AfterValidator, BaseModel, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings

Environment = TypeVar("Environment", bound=BaseSettings)

POSTGRESQL_SCHEME = re.compile(r"^postgres(ql)?(\+psycopg)?://")


def normalize_database_url(url: str) -> str:
    """Rewrite either of libpq's schemes to the one that selects SQLAlchemy's psycopg driver."""
    if not POSTGRESQL_SCHEME.match(url):
        raise ValueError("must start with postgresql:// or postgres://")
    return POSTGRESQL_SCHEME.sub("postgresql+psycopg://", url)


DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url)]


class Settings(BaseModel):
    database_url: DatabaseUrl
    secret_key: SecretStr
    media_directory: Path
    sign_in_codes_per_address_per_hour: PositiveInt = 60


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def read_environment(environment_class: type[Environment]) -> Environment:
    """Read `environment_class`, or exit with one line for each missing or invalid variable."""
    try:
        return environment_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
