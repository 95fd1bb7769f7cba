"""The files of each drawing under the media directory."""

import os
from pathlib import Path
from uuid import UUID, uuid4

from flask import Response, send_file

from lineflock.settings import get_settings

CACHE_SECONDS = 24 * 60 * 60
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}


def get_drawing_directory(drawing_id: UUID) -> Path:
    return get_settings().media_directory.absolute() / "drawings" / str(drawing_id)


def write_media_file(file_path: Path, content: bytes) -> None:
    """Write `content` to disk, so that readers see either all of it or the previous file."""
    file_path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = file_path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(file_path)
    finally:
        temporary_path.unlink(missing_ok=True)


def send_media_file(file_path: Path) -> Response:
    """Respond with a file that the requesting device may cache, but no shared cache."""
    response = send_file(file_path)
    response.headers["Cache-Control"] = f"private, max-age={CACHE_SECONDS}"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.vary.add("Authorization")
    return response
