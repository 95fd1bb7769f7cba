from io import BytesIO

from PIL import Image

from tests.support.operations import build_add, build_anchor


def encode_image(image=None, image_format="PNG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "red")).save(output, image_format, **options)
    return output.getvalue()


def post_image(member, drawing, content=None, file_name="photo.jpg"):
    file = (BytesIO(encode_image() if content is None else content), file_name)
    return member.post(f"/drawings/{drawing['id']}/images", data={"file": file})


def upload_image(member, drawing, content=None):
    """Upload an image and return its URL."""
    response = post_image(member, drawing, content)
    assert response.status_code == 201, response.json
    return response.json["url"]


def download_image(member, url):
    response = member.get(url, buffered=True)
    assert response.status_code == 200, response.json
    return Image.open(BytesIO(response.data))


def build_image_add(drawing, image_url, path_id=None, **path_overrides):
    return build_add(
        drawing,
        path_id,
        kind="image",
        closed=True,
        anchors=[build_anchor(x, y) for x, y in ((0, 0), (40, 0), (40, 30), (0, 30))],
        imageUrl=image_url,
        imageW=40,
        imageH=30,
        **path_overrides,
    )
