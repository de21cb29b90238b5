import unicodedata

from reportlab.pdfbase.pdfmetrics import getFont

from fallnah.pdf.styles import BODY
from fallnah.pdf.text import build_visual_lines


def test_line_breaks_are_kept():
    assert list(build_visual_lines("a\r\n\nb", BODY, 100)) == ["a", "", "b"]


def test_word_wider_than_the_line_is_broken():
    assert list(build_visual_lines("x" * 20, BODY, 55)) == ["x" * 10] * 2


def test_wrapped_arabic_reads_right_to_left_and_top_to_bottom():
    words = ["محمد", "يوسف", "حداد"]

    lines = build_visual_lines(" ".join(words), BODY, 30)

    assert [unicodedata.normalize("NFKC", line[::-1]) for line in lines] == words


def test_font_has_every_glyph_of_an_arabic_name_with_ligatures():
    [line] = build_visual_lines("عبد الله علاء", BODY, 200)

    assert {ord(character) for character in line} <= set(getFont(BODY.fontName).face.charToGlyph)
