// Identifies a file by its content, as the server does, so that a refusal needs no connection.

// A global in Hermes that React Native's types omit.
declare function atob(base64: string): string;

export const PDF_CONTENT_TYPE = 'application/pdf';

const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';
const DOCX_CONTENT_TYPE = `${OFFICE_PREFIX}.wordprocessingml.document`;
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const OLE_SIGNATURE = '\u00D0\u00CF\u0011\u00E0\u00A1\u00B1\u001A\u00E1';
const BINARY_BYTE = /[\0-\u0008\u000E-\u001F]/;
// PDF readers accept leading bytes before a header within this range.
const PDF_HEADER_SEARCH_BYTES = 1024;

/** A file has contentType if signature is at offset and marker occurs anywhere. */
type FileSignature = { contentType: string; marker?: string; offset?: number; signature: string };

function buildZipSignature(marker: string, contentType: string): FileSignature {
  return { contentType, marker, signature: ZIP_SIGNATURE };
}

function buildOleSignature(streamName: string, contentType: string): FileSignature {
  // Stream names are UTF-16LE.
  return { contentType, marker: streamName.replaceAll(/./g, '$&\0'), signature: OLE_SIGNATURE };
}

const FILE_SIGNATURES: FileSignature[] = [
  { contentType: 'image/jpeg', signature: '\u00FF\u00D8\u00FF' },
  { contentType: 'image/png', signature: '\u0089PNG\r\n\u001A\n' },
  ...['heic', 'heix', 'mif1', 'msf1'].map((brand) => ({
    contentType: 'image/heic',
    offset: 4,
    signature: `ftyp${brand}`,
  })),
  { contentType: PDF_CONTENT_TYPE, signature: '%PDF-' },
  { contentType: 'application/rtf', signature: String.raw`{\rtf` },
  ...['text', 'spreadsheet', 'presentation']
    .map((kind) => `application/vnd.oasis.opendocument.${kind}`)
    .map((contentType) => buildZipSignature(`mimetype${contentType}`, contentType)),
  // Word Online names this member `word/document2.xml`.
  buildZipSignature('word/document', DOCX_CONTENT_TYPE),
  buildZipSignature('xl/workbook.xml', `${OFFICE_PREFIX}.spreadsheetml.sheet`),
  buildZipSignature('ppt/presentation.xml', `${OFFICE_PREFIX}.presentationml.presentation`),
  buildOleSignature('WordDocument', 'application/msword'),
  buildOleSignature('PowerPoint Document', 'application/vnd.ms-powerpoint'),
  buildOleSignature('Workbook', 'application/vnd.ms-excel'),
  buildOleSignature('EncryptedPackage', DOCX_CONTENT_TYPE),
  // The byte order marks of UTF-16.
  { contentType: 'text/plain', signature: '\u00FF\u00FE' },
  { contentType: 'text/plain', signature: '\u00FE\u00FF' },
];

/**
 * Returns undefined for a type that the server does not accept. Variants that only the extension
 * distinguishes, such as CSV and XLSM, get their base type here and their own on the server.
 */
export function detectContentType(base64: string): string | undefined {
  const content = atob(base64);
  const match = FILE_SIGNATURES.find(
    ({ marker = '', offset, signature }) =>
      content.startsWith(signature, offset) && content.includes(marker),
  );
  if (match || content.startsWith(ZIP_SIGNATURE) || content.startsWith(OLE_SIGNATURE)) {
    return match?.contentType;
  }
  if (content.slice(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-') && content.includes('%%EOF')) {
    return PDF_CONTENT_TYPE;
  }
  return BINARY_BYTE.test(content) ? undefined : 'text/plain';
}

export function isPhotoType(contentType: string): boolean {
  return contentType.startsWith('image/');
}

export function hasViewer(contentType: string): boolean {
  return isPhotoType(contentType) || contentType === PDF_CONTENT_TYPE;
}
