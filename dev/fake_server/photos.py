from io import BytesIO

from flask import Blueprint, Response, request
from PIL import Image

from core.errors import ApiError, ErrorCode
from fake_server.accounts import require_admin
from fake_server.stock import authorize_item
from fake_server.store import create_id, get_store, select_records
from fake_server.validation import FieldError
from fake_server.writes import WriteResponse, apply_once
from stock.photo_paths import get_photo_urls

routes = Blueprint("photos", __name__)


@routes.post("/items/<item_id>/photo")
def upload_photo(item_id: str) -> WriteResponse:
    item = authorize_item(item_id)
    jpeg = _encode_uploaded_photo()

    def write() -> WriteResponse:
        if item["photoUrl"] is not None:
            require_admin()
        photo_id = create_id()
        get_store().photos[photo_id] = jpeg
        urls = get_photo_urls(photo_id)
        for linked_item in select_records(get_store().items, productId=item["productId"]):
            linked_item.update(urls)
        return urls, 201

    return apply_once(write)


@routes.get("/photos/<photo_id>.jpg")
@routes.get("/thumbnails/<photo_id>.jpg")
def get_photo(photo_id: str) -> Response:
    if photo_id not in get_store().photos:
        raise ApiError(ErrorCode.NOT_FOUND, f"No photo has id {photo_id}.", status_code=404)
    return Response(get_store().photos[photo_id], content_type="image/jpeg")


def _encode_uploaded_photo() -> bytes:
    if "photo" not in request.files:
        raise FieldError("photo", "No file was submitted.", code="required")
    output = BytesIO()
    try:
        Image.open(request.files["photo"].stream).convert("RGB").save(output, "JPEG")
    except OSError as error:
        raise FieldError("photo", "The file is not an image.", code="invalid_image") from error
    return output.getvalue()
