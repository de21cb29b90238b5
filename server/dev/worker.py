"""The Celery worker with the development server's settings: `python -m dev.worker`."""

import os
import time

import httpx

from dev.databases import get_database_url
from dev.settings import DATA_DIRECTORY, export_settings


def wait_for_api() -> None:
    """Return once the development server answers, by which time it has migrated the database."""
    health_url = f"http://127.0.0.1:{os.environ.get('API_PORT', '8000')}/health"
    while True:
        try:
            httpx.get(health_url, trust_env=False).raise_for_status()
            return
        except httpx.HTTPError:
            time.sleep(1)


def main() -> None:
    wait_for_api()
    export_settings(get_database_url(), DATA_DIRECTORY)
    os.execvp("celery", ["celery", "--quiet", "--app", "fallnah.worker", "worker", "--beat"])


if __name__ == "__main__":
    main()
