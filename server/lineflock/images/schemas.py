from typing import Annotated

from pydantic import Field, InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from lineflock.drawings.schemas import DrawingReference
from lineflock.media import BINARY_CONTENT
from lineflock.schemas import ApiModel, ResponseModel


class ImageReference(DrawingReference):
    file_name: Annotated[str, Field(pattern=r"^[0-9a-f-]{36}\.(jpg|png)$")]


class ImageUploadForm(ApiModel):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema(BINARY_CONTENT["schema"])]
    """A JPEG, PNG or HEIC image. Its file name and content type are ignored."""


class UploadedImage(ResponseModel):
    url: str
    """Relative to the API."""
    width: int
    height: int
