"""Decodes an uploaded image and re-encodes it upright, in 8-bit sRGB and without metadata."""

import struct
from io import BytesIO
from typing import IO, NamedTuple

from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from lineflock.errors import ApiError

MAX_PIXEL_COUNT = 120_000_000
# Pillow allocates a pointer for each row, which triples the memory of a one-pixel-wide image.
MAX_SOURCE_EDGE_LENGTH = 65_535
MAX_EDGE_LENGTH = 4096
ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF")
# Pillow's and libheif's parsers report malformed data with any of these.
DECODING_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    IndexError,
    RuntimeError,
    struct.error,
)

register_heif_opener(thumbnails=False)
# Pillow's own limit only warns until an image is twice as large; `decode_image` checks instead.
Image.MAX_IMAGE_PIXELS = None


class NormalizedImage(NamedTuple):
    content: bytes
    extension: str
    width: int
    height: int


def normalize_image(stream: IO[bytes]) -> NormalizedImage:
    """Return a PNG for a PNG or a transparent image, and a JPEG for any other."""
    try:
        source = Image.open(stream, formats=ACCEPTED_FORMATS)
        image = decode_image(source)
    except UnidentifiedImageError as error:
        message = "The file is not a JPEG, PNG or HEIC image, or its header is truncated."
        raise ApiError(415, "unsupported_image_format", message) from error
    except DECODING_ERRORS as error:
        raise ApiError(422, "corrupt_image", "The image file is truncated or corrupt.") from error

    output = BytesIO()
    if source.format == "PNG" or image.mode == "RGBA":
        image.save(output, "PNG", compress_level=3)
        return NormalizedImage(output.getvalue(), "png", *image.size)
    image.save(output, "JPEG", quality=90)
    return NormalizedImage(output.getvalue(), "jpg", *image.size)


def decode_image(source: Image.Image) -> Image.Image:
    if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_SOURCE_EDGE_LENGTH:
        raise ApiError(
            413,
            "too_many_pixels",
            f"The image has {source.width} x {source.height} pixels; "
            f"the limit is {MAX_PIXEL_COUNT // 1_000_000} megapixels "
            f"and {MAX_SOURCE_EDGE_LENGTH} pixels on an edge.",
        )
    # A large JPEG decodes at a fraction of its size.
    source.draft(None, compute_output_size(source))
    source.load()
    orientation = read_orientation(source)
    profile = source.info.get("icc_profile")

    image = convert_to_8_bit(source)
    image = image.resize(compute_output_size(image), Image.Resampling.LANCZOS, reducing_gap=2)
    image = convert_to_srgb(image, profile)
    # Only the pixels are copied, so no metadata reaches the encoder.
    image = Image.frombytes(image.mode, image.size, image.tobytes())
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def compute_output_size(image: Image.Image) -> tuple[int, int]:
    scale = min(MAX_EDGE_LENGTH / max(image.size), 1)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def read_orientation(image: Image.Image) -> object:
    """Return the EXIF orientation. Like photo viewers, treat unreadable EXIF data as upright."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation, 1)
    except DECODING_ERRORS:
        return 1


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, RGB, RGBA or CMYK."""
    if image.mode == "I;16":
        # `convert` clips 16-bit samples at 255 instead of scaling them.
        gray = image.point(lambda sample: sample / 257).convert("L")
        if not image.has_transparency_data:
            return gray
        return Image.merge("RGBA", (gray, gray, gray, image.convert("RGBA").getchannel("A")))
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    """Apply the ICC `profile`. Like photo viewers, ignore one that is invalid for the image."""
    mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if not profile:
        return image.convert(mode)
    try:
        srgb_profile = ImageCms.createProfile("sRGB")
        transform = ImageCms.buildTransform(BytesIO(profile), srgb_profile, image.mode, mode)
    except ImageCms.PyCMSError:
        return image.convert(mode)
    return image.point(transform)
