"""Turns an uploaded CSV or XLSX file into CSV text."""

import codecs
import re
import subprocess
import sys
import tempfile
from typing import Any

from django.core.files import File

from core.limits import MAX_IMPORT_BYTES
from imports.errors import FileError, FileErrorCode
from imports.files import xlsx_converter

# XLSX is a ZIP archive; XLS and password-protected XLSX are compound files.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
CONVERSION_TIMEOUT_SECONDS = 10
ADJACENT_NON_ASCII_PATTERN = re.compile(rb"[\x80-\xff]{2}")


def read_sheets(file: "File[Any]") -> list[str]:
    """Return the CSV text of each worksheet. A CSV file has one."""
    content = file.read(MAX_IMPORT_BYTES + 1)
    if len(content) > MAX_IMPORT_BYTES:
        raise _build_too_large_error(f"The file exceeds the limit of {MAX_IMPORT_BYTES} bytes.")
    if content.startswith(WORKBOOK_SIGNATURES):
        return _decode_text(_convert_workbook(content)).split(xlsx_converter.SHEET_SEPARATOR)
    return [_decode_text(content)]


def _decode_text(content: bytes) -> str:
    for encoding in _list_encodings(content):
        try:
            text = content.decode(encoding)
        except UnicodeDecodeError:
            continue
        if "\0" not in text:
            return text
    raise FileError(
        FileErrorCode.UNREADABLE_FILE,
        "The file is neither XLSX nor CSV in UTF-8, UTF-16, GBK or Windows-1252.",
    )


def _list_encodings(content: bytes) -> list[str]:
    """Return the possible encodings, strictest first.

    Statistical detectors misread these files, which are ASCII but for a few names.
    """
    if content.startswith(codecs.BOM_UTF8):
        return ["utf-8-sig"]
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return ["utf-16"]
    # An accented letter before an ASCII letter, as in "Moët", is also a valid GBK character.
    if not ADJACENT_NON_ASCII_PATTERN.search(content):
        return ["cp1252"]
    return ["utf-8", "gb18030", "cp1252"]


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
