from typing import get_args

import pytest

from fallnah.models.cases import HelpType
from fallnah.pdf.formats import HELP_TYPE_NAMES, format_hours, format_money


@pytest.mark.parametrize(("cents", "expected_text"), [(123450, "1.234,50 €"), (-5, "-0,05 €")])
def test_money_has_german_separators(cents, expected_text):
    assert format_money(cents) == expected_text


def test_hours_are_decimal():
    assert format_hours(435) == "7,25 Std."


def test_every_help_type_has_a_name():
    assert set(HELP_TYPE_NAMES) == set(get_args(HelpType))
