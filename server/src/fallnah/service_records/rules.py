import datetime as dt


def calculate_end_time(start_time: dt.time, duration_minutes: int) -> dt.time:
    """Return the time of day after duration_minutes, which can be on the next day."""
    hour, minute = divmod(start_time.hour * 60 + start_time.minute + duration_minutes, 60)
    return dt.time(hour % 24, minute)
