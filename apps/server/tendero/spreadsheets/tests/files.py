"""Builds small spreadsheet files."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

FIRST_SHEET_PATH = "xl/worksheets/sheet1.xml"


def build_csv(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def build_xlsx(*rows, number_formats=None):
    workbook = build_workbook(Products=rows)
    for reference, number_format in (number_formats or {}).items():
        workbook["Products"][reference].number_format = number_format
    return save_workbook(workbook)


def replace_sheet_xml(content, old_xml, new_xml):
    file = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(file, "w", ZIP_DEFLATED) as target:
        assert old_xml in source.read(FIRST_SHEET_PATH)
        for path in source.namelist():
            xml = source.read(path)
            target.writestr(path, xml.replace(old_xml, new_xml) if path == FIRST_SHEET_PATH else xml)
    return file.getvalue()
