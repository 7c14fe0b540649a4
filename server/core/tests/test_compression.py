import gzip

import pytest
from django.http import HttpResponse

from core.compression import FastGZipMiddleware


def get_response(request, body):
    return FastGZipMiddleware(lambda _request: HttpResponse(body))(request)


@pytest.mark.parametrize("byte_count", [1_000, 100_000])
def test_body_is_compressed_once(rf, byte_count):
    response = get_response(rf.get("/", headers={"Accept-Encoding": "gzip"}), b"x" * byte_count)

    assert gzip.decompress(response.content) == b"x" * byte_count
    assert (response["Content-Encoding"], response["Vary"]) == ("gzip", "Accept-Encoding")
    assert response["Content-Length"] == str(len(response.content))


def test_body_is_not_compressed_without_accept_encoding(rf):
    assert get_response(rf.get("/"), b"x" * 100_000).content == b"x" * 100_000
