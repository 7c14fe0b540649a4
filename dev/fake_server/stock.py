from uuid import NAMESPACE_OID, uuid5

from flask import Blueprint, request

from core.errors import ConflictError, ErrorCode
from fake_server.accounts import authorize_outlet, get_staff, select_by_outlet_query
from fake_server.store import (
    SETTINGS,
    Record,
    Store,
    build_page,
    create_id,
    format_now,
    get_record,
    get_store,
    pick_fields,
    select_records,
    sum_field,
)
from fake_server.validation import FieldError, parse_body, parse_occurred_at
from fake_server.writes import WriteResponse, apply_once, build_history_fields

PRODUCT_FIELDS = ("name", "category", "unit", "barcode", "packSize", "photoUrl", "thumbnailUrl")

routes = Blueprint("stock", __name__)


def authorize_item(item_id: str) -> Record:
    item = get_record(get_store().items, item_id)
    authorize_outlet(item["outletId"])
    return item


def add_item(store: Store, staff: Record, body: Record) -> Record:
    identity = "/".join(body[name].strip().lower() for name in ("name", "category", "unit"))
    product_id = str(uuid5(NAMESPACE_OID, identity))
    linked_items = select_records(store.items, productId=product_id)
    if duplicates := select_records(linked_items, outletId=body["outletId"]):
        details = {"itemId": duplicates[0]["id"], "archived": False}
        raise ConflictError(ErrorCode.ITEM_EXISTS, "The outlet has this product.", details)

    product = linked_items[0] if linked_items else body
    item = {
        **{name: product.get(name) for name in PRODUCT_FIELDS},
        "id": body.get("id") or create_id(),
        "outletId": body["outletId"],
        "productId": product_id,
        "quantity": 0,
        "lowThreshold": body.get("lowThreshold", SETTINGS["defaultLowThreshold"]),
        "archived": False,
        "lastCountedAt": None,
        "updatedAt": format_now(),
    }
    opening = body | {"type": "in", "reason": "other"}
    _add_movement(store, staff, item, opening, delta=body["openingQuantity"])
    store.items.append(item)
    return item


@routes.get("/items")
def list_items() -> Record:
    is_archived = request.args.get("archived") == "true"
    items = select_records(select_by_outlet_query(get_store().items), archived=is_archived)
    return build_page(sorted(items, key=lambda item: item["name"].lower()))


@routes.post("/items")
def create_item() -> WriteResponse:
    body = parse_body("ItemCreateRequest")
    authorize_outlet(body["outletId"])
    return apply_once(lambda: (add_item(get_store(), get_staff(), body), 201))


@routes.get("/items/<item_id>")
def get_item(item_id: str) -> Record:
    return authorize_item(item_id)


@routes.get("/products")
def list_products() -> Record:
    items = sorted(get_store().items, key=lambda item: item["name"].lower())
    product_ids = dict.fromkeys(item["productId"] for item in items)
    return build_page([_build_product(select_records(items, productId=id_)) for id_ in product_ids])


@routes.get("/items/<item_id>/movements")
def list_movements(item_id: str) -> Record:
    authorize_item(item_id)
    return build_page(select_records(get_store().movements, itemId=item_id)[::-1])


@routes.post("/items/<item_id>/movements")
def create_movement(item_id: str) -> WriteResponse:
    item = authorize_item(item_id)
    body = parse_body("MovementCreateRequest")
    quantity_field = "countedQuantity" if body["type"] == "correction" else "quantity"
    if quantity_field not in body:
        raise FieldError(quantity_field, f"Required for type {body['type']}.", code="required")

    def write() -> WriteResponse:
        quantity = body[quantity_field]
        delta_by_type = {
            "in": quantity,
            "out": -quantity,
            "correction": quantity - item["quantity"],
        }
        movement = _add_movement(
            get_store(), get_staff(), item, body, delta=delta_by_type[body["type"]]
        )
        if body["type"] == "correction":
            item["lastCountedAt"] = parse_occurred_at(body).isoformat()
        return {"item": item, "movement": movement}, 201

    return apply_once(write)


def _add_movement(
    store: Store, staff: Record, item: Record, body: Record, *, delta: int
) -> Record | None:
    occurred_at = parse_occurred_at(body)
    if delta == 0:
        return None
    if item["quantity"] + delta < 0:
        raise ConflictError(
            ErrorCode.INSUFFICIENT_STOCK,
            f"Only {item['quantity']} in stock",
            {"itemId": item["id"], "available": item["quantity"]},
        )
    item.update(quantity=item["quantity"] + delta, updatedAt=format_now())
    movement = {
        **build_history_fields(staff, item["outletId"], occurred_at),
        **pick_fields(body, "type", "reason"),
        "itemId": item["id"],
        "quantity": abs(delta),
        "quantityDelta": delta,
        "resultingQty": item["quantity"],
        "note": body.get("note") or None,
        "reversalOfId": None,
        "transferId": None,
        "reversed": False,
        "reversible": body["type"] != "correction",
        "lateOffset": False,
    }
    store.movements.append(movement)
    return movement


def _build_product(items: list[Record]) -> Record:
    product = {"id": items[0]["productId"], **pick_fields(items[0], *PRODUCT_FIELDS)}
    if request.args.get("withQuantities") == "false" or get_staff()["role"] != "admin":
        return product | {"totalQuantity": None, "outlets": []}
    outlets = [
        {"itemId": item["id"], **pick_fields(item, "outletId", "quantity", "lowThreshold")}
        for item in items
    ]
    return product | {"totalQuantity": sum_field(items, "quantity"), "outlets": outlets}
