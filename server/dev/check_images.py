"""Uploads sample images through the API: `python -m dev.check_images DIRECTORY`."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import click
import flask_migrate
from flask.testing import FlaskClient
from PIL import Image, ImageChops, ImageOps, ImageStat

from dev.app import create_app
from dev.databases import create_temporary_database
from dev.environment import DevEnvironment
from lineflock.images.normalization import MAX_EDGE_LENGTH, convert_to_8_bit

EMAIL = "samples@example.com"
METADATA_KEYS = {"exif", "xmp", "icc_profile", "comment"}
COMPARISON_SIZE = (32, 32)
# Out of 255. The allowance is for the conversion from the sample's colour profile to sRGB.
MAX_MEAN_DIFFERENCE = 12


@contextmanager
def create_signed_in_client() -> Iterator[FlaskClient]:
    with (
        create_temporary_database(DevEnvironment().database_url) as database_url,
        TemporaryDirectory() as media_directory,
    ):
        app = create_app(database_url, Path(media_directory))
        with app.app_context():
            flask_migrate.upgrade()
        client = app.test_client()
        client.post("/auth/request-code", json={"email": EMAIL})
        code = client.get("/dev/outbox", query_string={"email": EMAIL}).get_json()["code"]
        token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).get_json()["token"]
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        client.put("/me/username", json={"username": "samples"})
        yield client


def compute_mean_difference(first: Image.Image, second: Image.Image) -> float:
    first, second = (
        convert_to_8_bit(image).convert("RGBA").resize(COMPARISON_SIZE) for image in (first, second)
    )
    return max(ImageStat.Stat(ImageChops.difference(first, second)).mean)


def find_fault(client: FlaskClient, drawing_id: str, file_path: Path) -> str | None:
    """Upload and download `file_path`, and describe what is wrong with the result."""
    response = client.post(f"/drawings/{drawing_id}/images", data={"file": file_path.open("rb")})
    if response.status_code != 201:
        return f"refused: {response.text}"
    stored = Image.open(BytesIO(client.get(response.get_json()["url"], buffered=True).data))
    if max(stored.size) > MAX_EDGE_LENGTH:
        return f"not downscaled: {stored.size}"
    if metadata_keys := METADATA_KEYS.intersection(stored.info):
        return f"metadata remains: {metadata_keys}"
    with Image.open(file_path) as original:
        difference = compute_mean_difference(stored, ImageOps.exif_transpose(original))
    if difference > MAX_MEAN_DIFFERENCE:
        return f"differs from the upright original by a mean of {difference:.1f}"
    return None


@click.command()
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def check_images(directory: Path) -> None:
    """Check that each file in DIRECTORY is accepted, and stored upright and without metadata."""
    file_paths = sorted(path for path in directory.iterdir() if path.is_file())
    if not file_paths:
        raise click.ClickException(f"{directory} holds no files.")
    fault_count = 0
    with create_signed_in_client() as client:
        drawing_id = str(uuid4())
        client.post("/drawings", json={"id": drawing_id, "title": "Samples"})
        for file_path in file_paths:
            client.application.extensions["rate_limiter"].storage.reset()
            fault = find_fault(client, drawing_id, file_path)
            click.echo(f"{file_path.name}: {fault or 'ok'}")
            fault_count += fault is not None
    if fault_count:
        raise click.ClickException(f"{fault_count} of {len(file_paths)} files failed.")


if __name__ == "__main__":
    check_images()
