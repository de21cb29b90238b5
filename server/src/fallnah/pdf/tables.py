import math

from reportlab.platypus import Flowable, PageBreak

from fallnah.pdf.styles import BODY

MIN_LAST_PAGE_ROW_HEIGHT = 2 * BODY.leading


class TableWithFooter(Flowable):
    """A table that splits across pages, and a footer that shares its page with at least one row."""

    def __init__(self, table: Flowable, footer: Flowable) -> None:
        super().__init__()
        self.table = table
        self.footer = footer
        self.table_height = 0.0
        self.footer_height = 0.0

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        # A table stops measuring its rows once they exceed the height that it is given.
        _, self.table_height = self.table.wrap(available_width, math.inf)
        _, self.footer_height = self.footer.wrap(available_width, math.inf)
        self.width, self.height = available_width, self.table_height + self.footer_height
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        split_height = min(available_height, self.table_height - MIN_LAST_PAGE_ROW_HEIGHT)
        parts = self.table.split(available_width, split_height)
        if not parts:
            return []
        first_rows, remaining_rows = parts
        return [first_rows, PageBreak(), TableWithFooter(remaining_rows, self.footer)]

    def draw(self) -> None:
        self.table.drawOn(self.canv, 0, self.footer_height)
        self.footer.drawOn(self.canv, 0, 0)
