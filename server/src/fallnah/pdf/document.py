"""Renders A4 documents. Rendering blocks: call it in the thread pool."""

from collections.abc import Sequence
from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from fallnah.pdf.styles import REGULAR_FONT, SMALL
from fallnah.pdf.text import build_paragraph

PAGE_WIDTH, PAGE_HEIGHT = A4
LEFT_MARGIN = 25 * mm
RIGHT_MARGIN = 20 * mm
TOP_MARGIN = 20 * mm
BOTTOM_MARGIN = 24 * mm
CONTENT_WIDTH = PAGE_WIDTH - LEFT_MARGIN - RIGHT_MARGIN
CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN
FOOTER_TOP = 18 * mm
PAGE_NUMBER_WIDTH = 30 * mm

# Registered fonts are global, and subsetting one moves its shared read position.
RENDER_LOCK = Lock()


class NumberedCanvas(Canvas):
    """Defines each page's number as a form on save, when the page count is known."""

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"page_number_{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"page_number_{page_number}")
            self.setFont(SMALL.fontName, SMALL.fontSize)
            self.setFillColor(SMALL.textColor)
            label = f"Seite {page_number} von {page_count}"
            self.drawRightString(PAGE_WIDTH - RIGHT_MARGIN, FOOTER_TOP - SMALL.fontSize, label)
            self.endForm()
        super().save()


def render_document(
    flowables: Sequence[Flowable], *, title: str, author: str, footer: str
) -> bytes:
    """Return a PDF whose pages are CONTENT_WIDTH wide and show footer and the page number."""

    def draw_footer(canvas: Canvas, _: BaseDocTemplate) -> None:
        paragraph = build_paragraph(footer, SMALL)
        _width, height = paragraph.wrap(CONTENT_WIDTH - PAGE_NUMBER_WIDTH, FOOTER_TOP)
        paragraph.drawOn(canvas, LEFT_MARGIN, FOOTER_TOP - height)

    frame = Frame(
        LEFT_MARGIN,
        BOTTOM_MARGIN,
        CONTENT_WIDTH,
        CONTENT_HEIGHT,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=draw_footer)],
        title=title,
        author=author,
        subject=title,
        creator="Fallnah",
        lang="de-DE",
        initialFontName=REGULAR_FONT,
    )
    with RENDER_LOCK:
        document.build(list(flowables), canvasmaker=NumberedCanvas)
    return output.getvalue()
