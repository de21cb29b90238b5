"""Injects faults while clients write: `python -m dev.faults`. Requires Linux."""
