"""The environment variables of a production server."""

import os
from pathlib import Path
from typing import Annotated

from pydantic import (
    AnyUrl,
    DirectoryPath,
    NameEmail,
    NonNegativeInt,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from lineflock.settings import Settings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

SMTP_PORTS = {"smtps": 465, "smtp+starttls": 587, "smtp": 25}


class ProductionSettings(BaseSettings, Settings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    media_directory: DirectoryPath
    redis_url: RedisDsn
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=list(SMTP_PORTS), host_required=True)
    ]
    mail_sender: NameEmail
    trusted_proxy_count: NonNegativeInt

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters: openssl rand -hex 32"
            )
        return secret_key

    @field_validator("media_directory")
    @classmethod
    def check_writable(cls, media_directory: Path) -> Path:
        if not os.access(media_directory, os.W_OK):
            raise ValueError("must be writable")
        return media_directory.resolve()

    @field_validator("smtp_url")
    @classmethod
    def check_password_encryption(cls, smtp_url: AnyUrl) -> AnyUrl:
        if smtp_url.scheme == "smtp" and smtp_url.password:
            raise ValueError("a password requires the scheme smtps or smtp+starttls")
        return smtp_url
