from reports.tests.reader import get_values, list_values

QUANTITIES = (
    "openingQuantity",
    "inQuantity",
    "outQuantity",
    "correctionQuantity",
    "closingQuantity",
)


def test_row_runs_from_the_opening_to_the_closing_quantity(bangsar, reader):
    item = bangsar.add_item("Lager", 10)
    bangsar.record_stock_in(item, 24, at="2027-01-01 00:00")
    bangsar.record_stock_out(item, 6, at="2027-01-10 12:00")
    bangsar.record_count(item, 25, at="2027-01-31 23:59")
    bangsar.record_stock_out(item, 5, at="2027-02-01 00:00")

    report = reader.get_stock_report()

    assert get_values(report, "type", "period", "startDate", "endDate") == (
        "stock",
        "month",
        "2027-01-01",
        "2027-01-31",
    )
    assert list_values(report["rows"], "name", *QUANTITIES) == [("Lager", 10, 24, 6, -3, 25)]


def test_stock_out_synced_after_a_count_replaces_its_correction(bangsar, reader):
    item = bangsar.add_item("Lager", 10)
    bangsar.record_count(item, 8, at="2027-01-15 15:00")
    bangsar.record_stock_out(item, 2, at="2027-01-15 16:00", occurredAt="2027-01-15T14:00+08:00")

    totals = reader.get_stock_report("day")["totals"]

    assert get_values(totals, *QUANTITIES) == (10, 0, 2, 0, 8)


def test_reversed_movement_counts_nowhere(bangsar, reader):
    item = bangsar.add_item("Lager", 10)
    bangsar.reverse_movement(bangsar.record_stock_out(item, 6), at="2027-02-05 10:00")

    report = reader.get_stock_report()

    assert get_values(report["totals"], *QUANTITIES) == (10, 0, 0, 0, 10)
    assert get_values(report, "outReasons", "bestSellers") == ([], [])


def test_transfer_is_out_at_the_sender_and_in_at_the_receiver(bangsar, cheras, reader):
    cheras.receive_transfer(bangsar.send_transfer(bangsar.add_item("Lager", 10), 6, cheras), 6)

    totals = [
        reader.get_stock_report(outletId=each.outlet_id)["totals"] for each in (bangsar, cheras)
    ]

    assert list_values(totals, *QUANTITIES) == [(10, 0, 6, 0, 4), (0, 6, 0, 0, 6)]


def test_missing_units_of_a_transfer_lower_the_chains_closing_quantity(bangsar, cheras, reader):
    cheras.receive_transfer(bangsar.send_transfer(bangsar.add_item("Lager", 10), 6, cheras), 5)

    totals = reader.get_stock_report()["totals"]

    assert get_values(totals, *QUANTITIES) == (10, 5, 6, 0, 9)


def test_transfer_across_a_month_end_is_out_in_one_month_and_in_the_next(bangsar, cheras, reader):
    transfer = bangsar.send_transfer(bangsar.add_item("Lager", 10), 6, cheras, "2027-01-31 18:00")
    cheras.receive_transfer(transfer, 6, at="2027-02-01 09:00")

    totals = [reader.get_stock_report(date=day)["totals"] for day in ("2027-01-01", "2027-02-01")]

    assert list_values(totals, *QUANTITIES) == [(10, 0, 6, 0, 4), (4, 6, 0, 0, 10)]


def test_transfer_is_no_sale(bangsar, cheras, reader):
    bangsar.send_transfer(bangsar.add_item("Lager", 10), 6, cheras)

    report = reader.get_stock_report()

    assert list_values(report["outReasons"], "reason", "outQuantity") == [("transfer", 6)]
    assert report["bestSellers"] == []


def test_cancelled_transfer_counts_nowhere(bangsar, cheras, reader):
    transfer = bangsar.send_transfer(bangsar.add_item("Lager", 10), 6, cheras)
    bangsar.cancel_transfer(transfer, at="2027-02-05 10:00")

    report = reader.get_stock_report()

    assert get_values(report["totals"], *QUANTITIES) == (10, 0, 0, 0, 10)
    assert report["outReasons"] == []


def test_transfer_cancelled_after_a_count_returns_as_a_stock_in(bangsar, cheras, reader):
    item = bangsar.add_item("Lager", 10)
    transfer = bangsar.send_transfer(item, 6, cheras, at="2027-01-15 10:00")
    bangsar.record_count(item, 4, at="2027-01-15 11:00")
    bangsar.cancel_transfer(transfer, at="2027-01-15 12:00")

    totals = reader.get_stock_report()["totals"]

    assert get_values(totals, *QUANTITIES) == (10, 6, 6, 0, 10)


def test_all_outlets_has_one_row_per_product(bangsar, cheras, reader):
    bangsar.record_stock_out(bangsar.add_item("Lager", 10), 1)
    cheras.record_stock_out(cheras.add_item("Lager", 20), 2)

    rows = reader.get_stock_report()["rows"]

    assert list_values(rows, "name", *QUANTITIES) == [("Lager", 30, 0, 3, 0, 27)]


def test_rows_are_sorted_by_name_ignoring_case(bangsar, reader):
    for name in ("Stout", "cider", "Ale"):
        bangsar.add_item(name, 1)

    rows = reader.get_stock_report()["rows"]

    assert [row["name"] for row in rows] == ["Ale", "cider", "Stout"]


def test_archived_item_appears_only_in_periods_with_stock_or_movements(bangsar, reader):
    item = bangsar.add_item("Lager", 10, at="2026-11-10 09:00")
    bangsar.record_stock_out(item, 10, at="2027-01-15 12:00")
    bangsar.send("patch", f"/items/{item}", {"archived": True}, "2027-01-16 12:00")

    months = ["2026-10", "2026-11", "2026-12", "2027-01", "2027-02"]
    reports = [reader.get_stock_report(date=f"{month}-01") for month in months]

    assert [len(report["rows"]) for report in reports] == [0, 1, 1, 1, 0]


def test_categories_sum_their_products(bangsar, reader):
    bangsar.record_stock_out(bangsar.add_item("Crackers", 5, "snacks"), 1)
    bangsar.record_stock_out(bangsar.add_item("Lager", 10, "beer"), 2)
    bangsar.record_stock_in(bangsar.add_item("Stout", 20, "beer"), 4)

    categories = reader.get_stock_report()["categories"]

    assert list_values(categories, "category", *QUANTITIES) == [
        ("beer", 30, 4, 2, 0, 32),
        ("snacks", 5, 0, 1, 0, 4),
    ]


def test_stock_out_is_split_by_reason_largest_first(bangsar, reader):
    item = bangsar.add_item("Lager", 50)
    bangsar.record_stock_in(item, 24)
    bangsar.record_stock_out(item, 2, "damage")
    bangsar.record_stock_out(item, 3, "sale")
    bangsar.record_stock_out(item, 4, "sale")

    reasons = reader.get_stock_report()["outReasons"]

    assert list_values(reasons, "reason", "outQuantity") == [("sale", 7), ("damage", 2)]


def test_best_sellers_rank_sales_alone(bangsar, reader):
    ale, lager, stout = (bangsar.add_item(name, 50) for name in ("Ale", "Lager", "Stout"))
    bangsar.record_stock_out(ale, 40, "damage")
    bangsar.record_stock_out(lager, 3)
    bangsar.record_stock_out(stout, 5)

    best_sellers = reader.get_stock_report()["bestSellers"]

    assert list_values(best_sellers, "name", "soldQuantity") == [("Stout", 5), ("Lager", 3)]


def test_finished_month_is_compared_with_the_whole_previous_month(bangsar, reader):
    item = bangsar.add_item("Lager", 50)
    bangsar.record_stock_out(item, 3, at="2026-12-31 23:00")
    bangsar.record_stock_out(item, 7, at="2027-01-31 23:00")

    comparison = reader.get_stock_report()["comparison"]

    assert comparison["isUnfinished"] is False
    assert (comparison["current"]["outQuantity"], comparison["previous"]["outQuantity"]) == (7, 3)


def test_empty_period_has_no_rows_and_zero_totals(outlet, reader):
    report = reader.get_stock_report()

    assert get_values(report, "rows", "categories") == ([], [])
    assert get_values(report["totals"], *QUANTITIES) == (0, 0, 0, 0, 0)
