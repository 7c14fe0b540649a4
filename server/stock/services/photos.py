from functools import partial
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from rest_framework.exceptions import PermissionDenied

from accounts.models import Staff
from stock.photo_encoding import EncodedPhoto
from stock.photo_paths import get_photo_path, get_thumbnail_path
from stock.services import products


@transaction.atomic
def set_product_photo(*, staff: Staff, product_id: UUID, photo: EncodedPhoto) -> None:
    product = products.lock_product(product_id)
    if product.photo_id is not None:
        if not staff.is_admin:
            raise PermissionDenied("Replacing a photo needs the admin role.")
        transaction.on_commit(partial(_delete_photo_files, product.photo_id))

    photo_id = uuid4()
    default_storage.save(get_photo_path(photo_id), ContentFile(photo.full))
    default_storage.save(get_thumbnail_path(photo_id), ContentFile(photo.thumbnail))
    products.update_product(product, {"photo_id": photo_id})


def _delete_photo_files(photo_id: UUID) -> None:
    default_storage.delete(get_photo_path(photo_id))
    default_storage.delete(get_thumbnail_path(photo_id))
