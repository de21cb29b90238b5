import { detectContentType } from '../fileTypes';

const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const ZIP_HEADER = 'PK\u0003\u0004'.padEnd(30, '\0');
const OLE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex').toString('latin1');

it.each([
  ['image/jpeg', '\u00FF\u00D8\u00FF\u00E0\0'],
  ['image/png', '\u0089PNG\r\n\u001A\n\0'],
  ['image/heic', '\0\0\0\u0018ftypheic'],
  ['application/pdf', '%PDF-1.7'],
  ['application/pdf', '\r\n%PDF-1.7\n\0\n%%EOF'],
  ['application/rtf', String.raw`{\rtf1\ansi Bescheid}`],
  [DOCX_TYPE, `${ZIP_HEADER}word/document2.xml`],
  [DOCX_TYPE, OLE_HEADER + Buffer.from('EncryptedPackage', 'utf16le').toString('latin1')],
  ['text/plain', 'The file starts with %PDF-1.7'],
  [
    'application/vnd.oasis.opendocument.text',
    `${ZIP_HEADER}mimetypeapplication/vnd.oasis.opendocument.text`,
  ],
  [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    `${ZIP_HEADER}xl/workbook.xml`,
  ],
  ['application/msword', OLE_HEADER + Buffer.from('WordDocument', 'utf16le').toString('latin1')],
  ['text/plain', 'Grüße\r\n\tLena'],
  ['text/plain', '\u00FF\u00FEa\0'],
])('detects %s', (expectedType, content) => {
  expect(detectContentType(btoa(content))).toBe(expectedType);
});

it.each([
  ['a program', 'MZ\u0090\0'],
  ['a video', '\0\0\0\u0018ftypmp42'],
  ['a ZIP archive', `${ZIP_HEADER}photos/1.jpg`],
  ['a ZIP archive with an uncompressed PDF', `${ZIP_HEADER}scan.pdf%PDF-1.7 %%EOF`],
])('does not accept %s', (_, content) => {
  expect(detectContentType(btoa(content))).toBeUndefined();
});
