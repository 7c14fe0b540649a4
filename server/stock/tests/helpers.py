"""Requests and readings that many stock tests share."""

from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def post_movement(api, item, movement_type, quantity, **fields):
    reason = {"in": "delivery", "out": "sale"}[movement_type]
    body = {"type": movement_type, "reason": reason, "quantity": quantity, **fields}
    return api.post(f"/items/{item.id}/movements", body)


def post_count(api, item, counted_quantity, *, headers=None, **fields):
    body = {"type": "correction", "reason": "count", "countedQuantity": counted_quantity, **fields}
    return api.post(f"/items/{item.id}/movements", body, headers=headers)


def post_reversal(api, movement_id):
    return api.post(f"/movements/{movement_id}/reversal", {"note": "Typed twice"})


def encode_image(image_format="JPEG", *, size=(40, 30), mode="RGB", color=0, **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def post_photo(api, item, content=None, headers=None):
    body = {"photo": SimpleUploadedFile("photo.jpg", content or encode_image())}
    return api.post(f"/items/{item.id}/photo", body, format="multipart", headers=headers)


def get_quantity(item):
    item.refresh_from_db()
    return item.quantity


def get_refusal(response):
    return response.status_code, response.json()["code"]
