from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import QuerySet, Value
from django.db.models.functions import Lower

from core.errors import ConflictError, ErrorCode
from stock.models import Product


def lock_product(product_id: UUID) -> Product:
    return Product.objects.select_for_update(no_key=True).get(id=product_id)


def get_or_create_product(*, name: str, category: str, unit: str) -> Product:
    """Return the locked product with this identity, ignoring case."""
    matches = _filter_by_identity(name=name, category=category, unit=unit)
    product, _ = matches.select_for_update(no_key=True).get_or_create(
        defaults={"name": name, "category": category, "unit": unit}
    )
    return product


def fill_missing_fields(product: Product, *, barcode: str | None, pack_size: int | None) -> None:
    """Set the barcode and pack size that the locked `product` lacks, and keep those that it has."""
    update_product(
        product,
        {"barcode": product.barcode or barcode, "pack_size": product.pack_size or pack_size},
    )


def update_product(product: Product, values: dict[str, Any]) -> None:
    """Save `values`, keyed by field name, on the locked `product`."""
    changes = {field: value for field, value in values.items() if getattr(product, field) != value}
    if not changes:
        return
    for field, value in changes.items():
        setattr(product, field, value)
    try:
        with transaction.atomic():
            product.save(update_fields=list(changes))
    except IntegrityError:
        _require_unique_product(product)
        raise


def _require_unique_product(product: Product) -> None:
    matches = _filter_by_identity(name=product.name, category=product.category, unit=product.unit)
    if duplicate := matches.exclude(id=product.id).first():
        raise ConflictError(
            ErrorCode.PRODUCT_EXISTS,
            f"Product {duplicate.id} has this name, category and unit.",
            {"productId": duplicate.id, "name": duplicate.name},
        )
    matches = Product.objects.filter(barcode__isnull=False, barcode=product.barcode)
    if duplicate := matches.exclude(id=product.id).first():
        raise ConflictError(
            ErrorCode.BARCODE_EXISTS,
            f"Product {duplicate.id} has this barcode.",
            {"productId": duplicate.id, "name": duplicate.name},
        )


def _filter_by_identity(*, name: str, category: str, unit: str) -> QuerySet[Product]:
    # The same expressions as the unique constraint, so that both agree and its index is used.
    return Product.objects.alias(lower_name=Lower("name"), lower_unit=Lower("unit")).filter(
        lower_name=Lower(Value(name)), category=category, lower_unit=Lower(Value(unit))
    )
