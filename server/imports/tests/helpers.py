import json
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook


def post_import(api, kind, content, outlet, **fields):
    if "categoryMapping" in fields:
        fields["categoryMapping"] = json.dumps(fields["categoryMapping"])
    file = SimpleUploadedFile("upload", content.encode() if isinstance(content, str) else content)
    data = {"file": file, "outletId": outlet.id, **fields}
    return api.post(f"/imports/{kind}", data, format="multipart")


def list_errors(response):
    return [(row["rowNumber"], row["column"], row["code"]) for row in response.json()["errors"]]


def list_skipped(response):
    return [(row["rowNumber"], row["code"]) for row in response.json()["skipped"]]


def list_created(response, field):
    return [row[field] for row in response.json()["created"]]


def create_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
