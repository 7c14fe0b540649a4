"""Turns an uploaded CSV or XLSX file into CSV text."""

import subprocess
import sys
import tempfile
from typing import Any

import webencodings
from django.core.files import File
from django.db import models

from core.limits import MAX_IMPORT_BYTES
from imports.errors import FileError, FileErrorCode
from imports.files import xlsx_converter

# XLSX is a ZIP archive; XLS and password-protected XLSX are compound files.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
CONVERSION_TIMEOUT_SECONDS = 10


class TextEncoding(models.TextChoices):
    """Labels of the WHATWG Encoding Standard. Excel on Windows saves CSV in the last two."""

    UTF_8 = "utf-8"
    WINDOWS_1252 = "windows-1252"
    GBK = "gbk"


def read_sheets(file: "File[Any]", encoding: str) -> list[str]:
    """Return the CSV text of each worksheet. A CSV file has one.

    `encoding` applies to a CSV file without a byte-order mark.
    """
    content = file.read(MAX_IMPORT_BYTES + 1)
    if len(content) > MAX_IMPORT_BYTES:
        raise _build_too_large_error(f"The file exceeds the limit of {MAX_IMPORT_BYTES} bytes.")
    if content.startswith(WORKBOOK_SIGNATURES):
        text = _decode_text(_convert_workbook(content), TextEncoding.UTF_8)
        return text.split(xlsx_converter.SHEET_SEPARATOR)
    return [_decode_text(content, encoding)]


def _decode_text(content: bytes, encoding: str) -> str:
    try:
        text: str = webencodings.decode(content, encoding, errors="strict")[0]
    except UnicodeDecodeError as error:
        raise FileError(
            FileErrorCode.UNKNOWN_ENCODING,
            f"The file is not {encoding} text. Repeat the request with its `encoding`.",
        ) from error
    # PostgreSQL cannot store NUL in text.
    if "\0" in text:
        raise FileError(FileErrorCode.UNREADABLE_FILE, "The file contains a NUL character.")
    return text


def _convert_workbook(content: bytes) -> bytes:
    too_large_error = _build_too_large_error("The worksheet exceeds the memory or time limit.")
    with tempfile.TemporaryFile() as output:
        try:
            process = subprocess.run(
                [sys.executable, "-P", xlsx_converter.__file__],
                input=content,
                stdout=output,
                stderr=subprocess.DEVNULL,
                timeout=CONVERSION_TIMEOUT_SECONDS,
            )
        except subprocess.TimeoutExpired as error:
            raise too_large_error from error
        if process.returncode == xlsx_converter.UNREADABLE_EXIT_CODE:
            raise FileError(
                FileErrorCode.UNREADABLE_FILE, "The workbook is damaged or password-protected."
            )
        if process.returncode != 0:
            raise too_large_error
        output.seek(0)
        return output.read()


def _build_too_large_error(message: str) -> FileError:
    return FileError(FileErrorCode.FILE_TOO_LARGE, message, {"limit": MAX_IMPORT_BYTES})
