from pathlib import PurePath

from django.core.files.uploadedfile import UploadedFile

from tendero.core.errors import PayloadTooLargeError
from tendero.spreadsheets.reading.csv_files import read_csv
from tendero.spreadsheets.reading.tables import Table, UnsupportedFileError
from tendero.spreadsheets.reading.xlsx_files import read_xlsx

MAX_FILE_BYTES = 10 * 2**20
# Excel saves tab-separated text as .txt, and an Android document provider may omit the extension.
FILE_EXTENSIONS = {".csv", ".tsv", ".txt", ".xlsx", ""}
ZIP_SIGNATURE = b"PK\x03\x04"


def read_upload(file: "UploadedFile[bytes]") -> bytes:
    if (file.size or 0) > MAX_FILE_BYTES:
        raise PayloadTooLargeError("file", MAX_FILE_BYTES)
    if PurePath(file.name or "").suffix.lower() not in FILE_EXTENSIONS:
        raise UnsupportedFileError
    return file.read()


def read_table(content: bytes, sheet_name: str | None = None) -> Table:
    return read_xlsx(content, sheet_name) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
