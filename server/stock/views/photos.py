from uuid import UUID

from django.core.files.storage import default_storage
from django.http import FileResponse, Http404
from drf_spectacular.types import OpenApiTypes
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.access import authorize_outlet
from core.idempotency import WriteOutcome, apply_once
from core.schema import describe_operation
from core.views import FileView
from stock import selectors
from stock.photo_encoding import encode_photo
from stock.photo_paths import get_photo_path, get_photo_urls, get_thumbnail_path
from stock.serializers.items import PhotoSerializer, PhotoUploadSerializer
from stock.services.photos import set_product_photo

JPEG_RESPONSES = {(200, "image/jpeg"): OpenApiTypes.BINARY}
# Each upload gets a new URL, so the content of a URL never changes.
CACHE_CONTROL = "private, max-age=31536000, immutable"


class ItemPhotoView(APIView):
    parser_classes = (MultiPartParser,)

    @describe_operation(
        "uploadItemPhoto",
        request=PhotoUploadSerializer,
        responses={201: PhotoSerializer},
        idempotent=True,
    )
    def post(self, request: Request, item_id: UUID) -> Response:
        """Sets the photo of the item's product. Only an admin may replace one."""
        item = selectors.get_item(item_id)
        staff = authorize_outlet(request, item.outlet_id)
        photo = encode_photo(PhotoUploadSerializer.parse(request.data)["photo"])

        def write() -> WriteOutcome:
            set_product_photo(staff=staff, product_id=item.product_id, photo=photo)
            return WriteOutcome(item.product_id)

        outcome = apply_once(request, write)
        urls = get_photo_urls(selectors.get_product_photo_id(outcome.record_id))
        return Response(urls, status=outcome.status_code)


class PhotoView(FileView):
    @describe_operation("getPhoto", responses=JPEG_RESPONSES)
    def get(self, request: Request, photo_id: UUID) -> FileResponse:
        return _build_jpeg_response(get_photo_path(photo_id))


class ThumbnailView(FileView):
    @describe_operation("getThumbnail", responses=JPEG_RESPONSES)
    def get(self, request: Request, photo_id: UUID) -> FileResponse:
        return _build_jpeg_response(get_thumbnail_path(photo_id))


def _build_jpeg_response(path: str) -> FileResponse:
    try:
        file = default_storage.open(path)
    except FileNotFoundError as error:
        raise Http404 from error
    return FileResponse(file, content_type="image/jpeg", headers={"Cache-Control": CACHE_CONTROL})
