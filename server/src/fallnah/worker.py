"""Background jobs: `celery --app fallnah.worker worker --beat`.

Both tasks are periodic and read their work from the database. The API therefore needs no broker
connection, and a lost broker message loses nothing.
"""

import asyncio

from celery import Celery, signals
from celery.schedules import crontab

from fallnah import cleanup
from fallnah.billing import emails
from fallnah.config import WorkerSettings, load_settings
from fallnah.database import build_driver_url
from fallnah.logs import configure_logging, current_request_id

EMAIL_POLL_INTERVAL_SECONDS = 5


def build_broker_url(settings: WorkerSettings) -> str:
    database_url = build_driver_url(settings.database_url, "psycopg")
    default_broker_url = f"sqla+{database_url.render_as_string(hide_password=False)}"
    return settings.celery_broker_url or default_broker_url


settings = load_settings(WorkerSettings)
app = Celery("fallnah", broker=build_broker_url(settings))
app.conf.update(
    # The in-memory scheduler writes no state file.
    beat_scheduler="celery.beat:Scheduler",
    broker_connection_max_retries=None,
    task_ignore_result=True,
    worker_concurrency=2,
    worker_enable_remote_control=False,
)


@signals.setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging()


@signals.task_prerun.connect
def set_request_id(task_id: str, **_: object) -> None:
    current_request_id.set(task_id)


@app.task
def send_due_emails() -> None:
    asyncio.run(emails.send_due_emails(settings))


@app.task
def run_cleanup() -> None:
    asyncio.run(cleanup.run_cleanup(settings))


app.add_periodic_task(EMAIL_POLL_INTERVAL_SECONDS, send_due_emails.s())
app.add_periodic_task(crontab(minute="17"), run_cleanup.s())
