"""Serve the fake, with the test logins and the demo products at every outlet."""

import argparse
import csv
import os
from pathlib import Path

from django.conf import settings

from fake_server.application import create_application
from fake_server.stock import add_item
from fake_server.store import Store, create_store, select_records

PRODUCTS_PATH = Path(__file__).parents[1] / "demo_data" / "products.csv"
OPENING_STOCK_DAYS = 3


def add_demo_items(store: Store) -> None:
    products = list(csv.DictReader(PRODUCTS_PATH.read_text(encoding="utf-8").splitlines()))
    for worker in select_records(store.staff, role="worker"):
        for product in products:
            body = product | {
                "outletId": worker["outletId"],
                "barcode": product["barcode"] or None,
                "packSize": int(product["pack_size"]) if product["pack_size"] else None,
                "openingQuantity": round(float(product["daily_sales"]) * OPENING_STOCK_DAYS),
            }
            add_item(store, worker, body)


def serve() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    # The server's date and phone helpers need Django's default settings, and no database.
    settings.configure()
    store = create_store()
    add_demo_items(store)
    origins = os.environ.get("CORS_ALLOWED_ORIGINS", "").split(",")
    application = create_application(store, allowed_origins=origins)
    application.run(arguments.host, arguments.port, load_dotenv=False)


serve()
