from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from stock.tests.helpers import encode_image, get_refusal, post_photo


def download_image(api, url):
    return Image.open(BytesIO(api.get(url).getvalue()))


def test_rotated_photo_is_stored_upright_without_metadata(worker_api, item):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image(size=(4032, 3024), exif=exif, comment="private")

    urls = post_photo(worker_api, item, content).json()

    photo = download_image(worker_api, urls["photoUrl"])
    thumbnail = download_image(worker_api, urls["thumbnailUrl"])
    assert (photo.size, thumbnail.size) == ((960, 1280), (192, 256))
    assert {"exif", "comment"} & {*photo.info, *thumbnail.info} == set()


def test_transparent_png_gets_a_white_background(worker_api, item):
    urls = post_photo(worker_api, item, encode_image("PNG", mode="RGBA")).json()

    assert download_image(worker_api, urls["photoUrl"]).getpixel((0, 0)) == (255, 255, 255)


def test_item_has_the_uploaded_urls(worker_api, item):
    urls = post_photo(worker_api, item).json()

    body = worker_api.get(f"/items/{item.id}").json()

    assert {"photoUrl": body["photoUrl"], "thumbnailUrl": body["thumbnailUrl"]} == urls


def test_image_loader_gets_a_privately_cached_jpeg(worker_api, other_worker_api, item):
    url = post_photo(worker_api, item).json()["thumbnailUrl"]

    response = other_worker_api.get(url, headers={"Accept": "image/*"})

    assert response.getvalue().startswith(b"\xff\xd8")
    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize("field", ["photoUrl", "thumbnailUrl"])
def test_photo_needs_a_token(worker_api, anonymous_api, item, field):
    url = post_photo(worker_api, item).json()[field]

    assert get_refusal(anonymous_api.get(url)) == (401, "not_authenticated")


def test_worker_cannot_replace_a_photo(worker_api, item):
    post_photo(worker_api, item)

    assert get_refusal(post_photo(worker_api, item)) == (403, "permission_denied")


def test_workers_retry_with_the_same_key_returns_the_same_urls(worker_api, item):
    headers = {"Idempotency-Key": str(uuid4())}
    first = post_photo(worker_api, item, headers=headers)

    repeat = post_photo(worker_api, item, headers=headers)

    assert (repeat.status_code, repeat.json()) == (201, first.json())


def test_replaced_photo_is_deleted(admin_api, item, django_capture_on_commit_callbacks):
    old_url = post_photo(admin_api, item).json()["photoUrl"]

    with django_capture_on_commit_callbacks(execute=True):
        new_url = post_photo(admin_api, item).json()["photoUrl"]

    assert get_refusal(admin_api.get(old_url)) == (404, "not_found")
    assert download_image(admin_api, new_url).size == (40, 30)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"not an image", "invalid_image", id="text"),
        pytest.param(encode_image(size=(800, 600))[:2000], "invalid_image", id="truncated"),
        pytest.param(encode_image("BMP"), "invalid_image", id="bmp"),
        pytest.param(encode_image("PNG", size=(8000, 6400), mode="1"), "too_many_pixels", id="big"),
    ],
)
def test_unusable_image_returns_400(worker_api, item, content, expected_code):
    response = post_photo(worker_api, item, content)

    assert response.status_code == 400
    assert response.json()["details"]["photo"][0]["code"] == expected_code


def test_file_above_10_mb_returns_413(worker_api, item):
    response = post_photo(worker_api, item, bytes(10 * 2**20 + 1))

    assert get_refusal(response) == (413, "payload_too_large")
