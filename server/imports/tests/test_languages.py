"""The column and category names that the app shows in Malay and Chinese can be imported."""

import pytest

from imports.tests.helpers import post_import
from stock.models import Product


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        ("items", "Nama,Kategori,Unit,Kuantiti,Paras amaran,Kod bar,Saiz pek,Status barang\nMilo"),
        ("items", "名称,类别,单位,库存,提醒数量,条码,每箱数量,商品状态\nMilo"),
        (
            "customers",
            "Telefon,Nama,Tarikh lahir,Baki mata,Tiada tawaran,Cawangan asal\n0123456789",
        ),
        ("customers", "电话,名称,生日,积分余额,不收优惠,注册分店\n0123456789"),
    ],
)
def test_every_translated_heading_is_read(admin_api, outlet, kind, content):
    response = post_import(admin_api, kind, content, outlet)

    assert response.json()["ignoredHeadings"] == []


@pytest.mark.parametrize("category_name", ["Sejuk Beku", "冷冻食品"])
def test_translated_category_needs_no_mapping(admin_api, outlet, category_name):
    post_import(admin_api, "items", f"Name,Category\nNuggets,{category_name}\n", outlet)

    assert Product.objects.get().category == "frozen_food"
