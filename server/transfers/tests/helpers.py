def post_transfer(api, from_outlet, to_outlet, item_quantities, headers=None):
    lines = [{"itemId": item.id, "quantity": quantity} for item, quantity in item_quantities]
    body = {"fromOutletId": from_outlet.id, "toOutletId": to_outlet.id, "lines": lines}
    return api.post("/transfers", body, headers=headers)


def post_receipt(api, transfer, received_quantity, headers=None):
    lines = [
        {"id": line["id"], "receivedQuantity": received_quantity} for line in transfer["lines"]
    ]
    return api.post(f"/transfers/{transfer['id']}/receive", {"lines": lines}, headers=headers)


def post_cancellation(api, transfer, headers=None):
    return api.post(f"/transfers/{transfer['id']}/cancel", headers=headers)
