"""Removes the metadata of a baseline JPEG (ITU-T T.81, annex B) without decoding it."""

import re

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = b"\xff\xda"
# Baseline frame header, Huffman tables, quantisation tables, restart interval and scan header.
COPIED_MARKERS = {b"\xff\xc0", b"\xff\xc4", b"\xff\xdb", b"\xff\xdd", START_OF_SCAN}
# Application segments hold EXIF, XMP, IPTC, profiles and previews. 0xFE is a comment.
METADATA_MARKER = re.compile(rb"\xff[\xe0-\xef\xfe]")
# Within a scan, 0xFF is followed by a stuffed zero or by the number of a restart marker.
END_OF_SCAN = re.compile(rb"\xff[^\x00\xd0-\xd7]")
# Version 1.1, square pixels and no preview.
JFIF_SEGMENT = b"\xff\xe0\x00\x10JFIF\x00\x01\x01\x00\x00\x01\x00\x01\x00\x00"
MAX_SEGMENT_COUNT = 1000


def remove_metadata(content: bytes) -> bytes | None:
    """Return a JPEG of the COPIED_MARKERS segments and the scan of content.

    Return None for any other structure, such as a progressive, multi-scan or truncated file.
    """
    segments = [START_OF_IMAGE, JFIF_SEGMENT]
    offset = len(START_OF_IMAGE)
    for _ in range(MAX_SEGMENT_COUNT):
        marker = content[offset : offset + 2]
        end_offset = offset + 2 + int.from_bytes(content[offset + 2 : offset + 4])
        if marker in COPIED_MARKERS:
            segments.append(content[offset:end_offset])
        elif not METADATA_MARKER.match(marker):
            return None
        if marker == START_OF_SCAN:
            end_marker = END_OF_SCAN.search(content, end_offset)
            if end_marker is None or end_marker[0] != END_OF_IMAGE:
                return None
            return b"".join([*segments, content[end_offset : end_marker.end()]])
        offset = end_offset
    return None
