from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from lineflock.errors import ApiError
from lineflock.images.normalization import normalize_image
from tests.support.images import encode_image

RED, BLUE = (255, 0, 0), (0, 0, 255)
# How a camera stores an upright picture under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def normalize_content(content):
    return Image.open(BytesIO(normalize_image(BytesIO(content)).content))


def get_error_code(content):
    with pytest.raises(ApiError) as raised:
        normalize_image(BytesIO(content))
    return raised.value.code


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_is_upright(image_format, orientation):
    image = Image.new("RGB", (96, 64), BLUE)
    image.paste(RED, (0, 0, 32, 32))
    if orientation in STORED_TRANSPOSITIONS:
        image = image.transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    result = normalize_content(encode_image(image, image_format, exif=exif.tobytes()))

    assert result.size == (96, 64)
    assert result.getpixel((8, 8)) == pytest.approx(RED, abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_metadata_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    content = encode_image(
        None, image_format, exif=exif.tobytes(), xmp=b"private", comment=b"private"
    )
    assert b"private" in content
    assert b"private" not in normalize_image(BytesIO(content)).content


@pytest.mark.parametrize(
    "exif",
    [b"nonsense", bytes.fromhex("4d4d002a 00000008 0001 0112 0003 00000003 00060000 00000000")],
    ids=["invalid header", "orientation offset past the end"],
)
@pytest.mark.filterwarnings("ignore::UserWarning")
def test_unreadable_exif_is_ignored(exif):
    assert normalize_content(encode_image(exif=exif)).size == (40, 30)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    ("size", "expected"), [((8192, 100), (4096, 50)), ((1, 20_000), (1, 4096)), ((9, 9), (9, 9))]
)
def test_long_edge_is_at_most_4096(image_format, size, expected):
    assert normalize_content(encode_image(Image.new("RGB", size), image_format)).size == expected


@pytest.mark.parametrize("image_format", ["PNG", "HEIF"])
def test_alpha_channel_is_kept(image_format):
    content = encode_image(Image.new("RGBA", (64, 64), (*RED, 128)), image_format)
    assert normalize_content(content).getpixel((0, 0))[3] == pytest.approx(128, abs=2)


@pytest.mark.parametrize("mode", ["P", "L", "I;16"])
def test_transparent_color_is_kept(mode):
    content = encode_image(Image.new(mode, (4, 4), 0), transparency=0)
    assert normalize_content(content).getpixel((0, 0))[3] == 0


def test_16_bit_gray_is_scaled_to_8_bits():
    content = encode_image(Image.new("I;16", (4, 4), 100 * 257))
    assert normalize_content(content).getpixel((0, 0)) == pytest.approx((100, 100, 100), abs=1)


def test_cmyk_becomes_rgb():
    content = encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG")
    assert normalize_content(content).getpixel((0, 0)) == pytest.approx(RED, abs=4)


def test_color_profile_is_applied():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = srgb.replace(b"rXYZ", b"?XYZ").replace(b"bXYZ", b"rXYZ").replace(b"?XYZ", b"bXYZ")
    content = encode_image(Image.new("RGBA", (4, 4), (*RED, 128)), icc_profile=swapped)
    assert normalize_content(content).getpixel((0, 0)) == pytest.approx((*BLUE, 128), abs=2)


def test_invalid_color_profile_is_ignored():
    assert normalize_content(encode_image(icc_profile=b"nonsense")).getpixel((0, 0)) == RED


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_truncated_image_is_reported_as_corrupt(image_format):
    content = encode_image(Image.effect_noise((96, 96), 60).convert("RGB"), image_format)
    assert get_error_code(content[: len(content) // 2]) == "corrupt_image"


@pytest.mark.parametrize(
    "content", [b"", b"Shopping list", encode_image(None, "GIF")], ids=["empty", "text", "gif"]
)
def test_other_file_is_reported_as_unsupported(content):
    assert get_error_code(content) == "unsupported_image_format"
