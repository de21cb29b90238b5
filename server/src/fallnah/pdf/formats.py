"""German formats for documents, independent of the process's locale."""

import datetime as dt

from fallnah.models.cases import HelpType

MONTH_NAMES = (
    "Januar",
    "Februar",
    "März",
    "April",
    "Mai",
    "Juni",
    "Juli",
    "August",
    "September",
    "Oktober",
    "November",
    "Dezember",
)
HELP_TYPE_NAMES: dict[HelpType, str] = {
    "sgb8_16": "Förderung der Erziehung in der Familie (§ 16 SGB VIII)",
    "sgb8_18": "Begleiteter Umgang (§ 18 SGB VIII)",
    "sgb8_20": "Betreuung in Notsituationen (§ 20 SGB VIII)",
    "sgb8_27": "Flexible Hilfe zur Erziehung (§ 27 SGB VIII)",
    "sgb8_28": "Erziehungsberatung (§ 28 SGB VIII)",
    "sgb8_29": "Soziale Gruppenarbeit (§ 29 SGB VIII)",
    "sgb8_30": "Erziehungsbeistand (§ 30 SGB VIII)",
    "sgb8_31": "Sozialpädagogische Familienhilfe (§ 31 SGB VIII)",
    "sgb8_35": "Intensive sozialpädagogische Einzelbetreuung (§ 35 SGB VIII)",
    "sgb8_35a": "Eingliederungshilfe (§ 35a SGB VIII)",
    "sgb8_41": "Hilfe für junge Volljährige (§ 41 SGB VIII)",
    "sgb8_41a": "Nachbetreuung (§ 41a SGB VIII)",
    "sgb9_78": "Assistenzleistungen (§ 78 SGB IX)",
    "sgb11_45a": "Unterstützung im Alltag (§ 45a SGB XI)",
    "other": "Sonstige Hilfe",
}


def format_date(day: dt.date) -> str:
    return f"{day.day:02}.{day.month:02}.{day.year}"


def format_month_name(month: str) -> str:
    """Return `Mai 2027` for `2027-05`."""
    year, month_number = month.split("-")
    return f"{MONTH_NAMES[int(month_number) - 1]} {year}"


def format_hundredths(hundredths: int) -> str:
    """Return `1.234,50` for 123450."""
    units, fraction = divmod(abs(hundredths), 100)
    sign = "-" if hundredths < 0 else ""
    return f"{sign}{units:_},{fraction:02}".replace("_", ".")


def format_hours(minutes: int) -> str:
    """Return decimal hours, `7,25 Std.` for 435."""
    return f"{format_hundredths(round(minutes * 100 / 60))} Std."


def format_money(cents: int) -> str:
    return f"{format_hundredths(cents)} €"
