from io import BytesIO
from zipfile import ZipFile

import pytest

from fallnah.attachments.rules import OLE_SIGNATURE, PDF, build_file_name, detect_file_type
from tests.attachments.uploads import PDF_CONTENT, create_attachment


def build_zip(member_name, content=""):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr(member_name, content)
    return output.getvalue()


DOCUMENTS_BY_EXTENSION = {
    "docx": build_zip("word/document.xml"),
    "xlsx": build_zip("xl/workbook.xml"),
    "pptx": build_zip("ppt/presentation.xml"),
    "odt": build_zip("mimetype", "application/vnd.oasis.opendocument.text"),
    "ods": build_zip("mimetype", "application/vnd.oasis.opendocument.spreadsheet"),
    "doc": OLE_SIGNATURE + "WordDocument".encode("utf-16-le"),
    "xls": OLE_SIGNATURE + "Workbook".encode("utf-16-le"),
}


@pytest.mark.parametrize("extension", DOCUMENTS_BY_EXTENSION)
def test_office_document_is_detected(extension):
    assert detect_file_type(DOCUMENTS_BY_EXTENSION[extension]).extension == extension


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_text_is_detected(encoding):
    assert detect_file_type("Grüße\r\n".encode(encoding)).extension == "txt"


@pytest.mark.parametrize(
    "content",
    [
        b"MZ\x90\x00",
        build_zip("classes.dex"),
        build_zip("scan.pdf", PDF_CONTENT),
        b"PK\x03\x04",
        OLE_SIGNATURE,
    ],
    ids=["executable", "other zip", "zipped PDF", "truncated zip", "other OLE"],
)
def test_other_content_has_no_type(content):
    assert detect_file_type(content) is None


@pytest.mark.parametrize(
    ("uploaded_name", "expected_name"),
    [
        ("Bericht%20M%C3%BCller.PDF", "Bericht Müller.pdf"),
        ("Hilfeplan 03.05.2027", "Hilfeplan 03.05.2027.pdf"),
        ("../..\\report.exe", "report.pdf"),
        ("a%0D%0Ab%00.pdf", "ab.pdf"),
        ("", "Anhang.pdf"),
    ],
)
def test_file_name_is_normalised(uploaded_name, expected_name):
    assert build_file_name(uploaded_name, PDF) == expected_name


BINARY_PDF = b"%PDF-1.7\nstream\x00\x01\nendstream\n%%EOF"
CONTENTS_BY_FILE_NAME = {
    "Word Online.docx": build_zip("word/document2.xml"),
    "Makros.xlsm": build_zip("xl/workbook.xml"),
    "Kennwort.xlsx": OLE_SIGNATURE + "EncryptedPackage".encode("utf-16-le"),
    "Bescheid.rtf": rb"{\rtf1\ansi Bewilligung}",
    "Liste.csv": b"a;b\r\n1;2\r\n",
    "Leerzeile.pdf": b"\r\n" + BINARY_PDF,
    "BOM.pdf": b"\xef\xbb\xbf" + BINARY_PDF,
    "Notiz.txt": b"The file starts with %PDF-1.7",
}


@pytest.mark.parametrize("file_name", CONTENTS_BY_FILE_NAME)
async def test_document_keeps_its_extension(worker_client, case, file_name):
    content = CONTENTS_BY_FILE_NAME[file_name]

    attachment = await create_attachment(worker_client, case, content, file_name=file_name)

    assert attachment["fileName"] == file_name


@pytest.mark.parametrize("file_name", ["Notiz.html", "Notiz.xlsm"])
async def test_extension_of_another_type_is_replaced(worker_client, case, file_name):
    attachment = await create_attachment(worker_client, case, b"<p>Text</p>", file_name=file_name)

    assert (attachment["fileName"], attachment["contentType"]) == ("Notiz.txt", "text/plain")
