"""Plain text as a flowable.

reportlab's own Paragraph parses markup, which drops words and can embed server files. It also
lacks right-to-left text and takes quadratic time to split many lines across pages.
"""

import re
import unicodedata
from collections.abc import Iterator

from arabic_reshaper import ArabicReshaper
from bidi import get_base_level, get_display
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable

from fallnah.pdf.styles import BODY, FONTS_BY_NAME

# Keeps a two-line cell, such as a date and its time, on one page.
MIN_SPLIT_LINE_COUNT = 2
# The soft hyphen and the directional isolates. Screens hide them, but reportlab would draw them.
INVISIBLE_CHARACTER = re.compile(r"[\u00ad\u2066-\u2069]")
# DejaVu Sans has no glyph for U+FDF2, the ligature in names such as Abdullah.
ARABIC_RESHAPER = ArabicReshaper({"delete_harakat": False, "ARABIC LIGATURE ALLAH": False})


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Flowable:
    """Return a paragraph that shows text verbatim, with its line breaks and writing direction."""
    # reportlab does not position combining marks, so accented letters must be precomposed.
    return PlainParagraph(unicodedata.normalize("NFC", INVISIBLE_CHARACTER.sub("", text)), style)


def escape_missing_glyphs(line: str, font_name: str) -> str:
    """Replace each character that the font cannot draw with its code point, as in `[U+1F44D]`."""
    glyphs_by_code_point = FONTS_BY_NAME[font_name].face.charToGlyph
    return "".join(
        character
        if ord(character) in glyphs_by_code_point or character.isspace()
        else f"[U+{ord(character):04X}]"
        for character in line
    )


def wrap_line(line: str, style: ParagraphStyle, max_width: float) -> Iterator[str]:
    """Break line between words, and inside a word that is wider than max_width."""
    escaped_line = escape_missing_glyphs(line, style.fontName)
    for wrapped_line in simpleSplit(escaped_line, style.fontName, style.fontSize, max_width) or [
        ""
    ]:
        start_index, width = 0, 0.0
        for index, character in enumerate(wrapped_line):
            character_width = stringWidth(character, style.fontName, style.fontSize)
            if width + character_width > max_width:
                yield wrapped_line[start_index:index]
                start_index, width = index, 0.0
            width += character_width
        yield wrapped_line[start_index:]


def build_visual_lines(text: str, style: ParagraphStyle, max_width: float) -> Iterator[str]:
    """Wrap in logical order, then reorder each line. The opposite order would swap the lines."""
    for line in text.splitlines():
        if any(unicodedata.bidirectional(character) in ("R", "AL") for character in line):
            direction = "R" if get_base_level(line) else "L"
            for wrapped_line in wrap_line(ARABIC_RESHAPER.reshape(line), style, max_width):
                yield str(get_display(wrapped_line, base_dir=direction))
        else:
            yield from wrap_line(line, style, max_width)


class LineBlock(Flowable):
    """Lines that are already wrapped and in visual order."""

    def __init__(self, lines: list[str], style: ParagraphStyle) -> None:
        super().__init__()
        self.lines = lines
        self.style = style

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width, self.height = available_width, len(self.lines) * self.style.leading
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        # A table passes the cell's width including its padding, so the wrapped width has priority.
        self.wrap(self.width or available_width, available_height)
        line_count = int(available_height // self.style.leading)
        if line_count < MIN_SPLIT_LINE_COUNT:
            return []
        return [
            LineBlock(self.lines[:line_count], self.style),
            LineBlock(self.lines[line_count:], self.style),
        ]

    def draw(self) -> None:
        self.canv.setFont(self.style.fontName, self.style.fontSize)
        self.canv.setFillColor(self.style.textColor)
        for index, line in enumerate(self.lines):
            baseline = self.height - self.style.fontSize - index * self.style.leading
            if self.style.alignment == TA_RIGHT:
                self.canv.drawRightString(self.width, baseline, line)
            else:
                self.canv.drawString(0, baseline, line)


class PlainParagraph(LineBlock):
    def __init__(self, text: str, style: ParagraphStyle) -> None:
        super().__init__([], style)
        self.text = text

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        if available_width != self.width:
            self.lines = list(build_visual_lines(self.text, self.style, available_width))
        return super().wrap(available_width, available_height)
