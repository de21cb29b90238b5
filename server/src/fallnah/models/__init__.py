"""Tables, one module per domain. Importing the package registers all of them on `Base`."""

from fallnah.models import (
    access_log,
    accounts,
    appointments,
    attachments,
    billing,
    cases,
    entries,
    organisations,
    service_records,
    time_tracking,
)

__all__ = [
    "access_log",
    "accounts",
    "appointments",
    "attachments",
    "billing",
    "cases",
    "entries",
    "organisations",
    "service_records",
    "time_tracking",
]
