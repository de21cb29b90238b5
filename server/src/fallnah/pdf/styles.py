"""Fonts, colours and paragraph styles. The standard PDF fonts cover Western European text only."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "DejaVuSans"
BOLD_FONT = "DejaVuSans-Bold"

FONTS_BY_NAME = {
    name: TTFont(name, str(FONT_DIRECTORY / f"{name}.ttf")) for name in (REGULAR_FONT, BOLD_FONT)
}
for font in FONTS_BY_NAME.values():
    registerFont(font)

TEXT_COLOR = HexColor("#121A35")
MUTED_COLOR = HexColor("#545D78")
BORDER_COLOR = HexColor("#C5CAD9")
FILL_COLOR = HexColor("#EEF0F8")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=12.5, textColor=TEXT_COLOR)
BODY_RIGHT = ParagraphStyle("body_right", BODY, alignment=TA_RIGHT)
BOLD = ParagraphStyle("bold", BODY, fontName=BOLD_FONT)
BOLD_RIGHT = ParagraphStyle("bold_right", BOLD, alignment=TA_RIGHT)
LABEL = ParagraphStyle("label", BODY, textColor=MUTED_COLOR)
SMALL = ParagraphStyle("small", LABEL, fontSize=7.5, leading=10)
HEADING = ParagraphStyle("heading", BOLD, fontSize=11, leading=15)
TITLE = ParagraphStyle("title", BOLD, fontSize=16, leading=21)
