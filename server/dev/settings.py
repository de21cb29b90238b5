import os
import secrets
from pathlib import Path

from dev.smtp_sink import prepare_smtp_environment
from fallnah.config import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data"


def load_jwt_secret(data_directory: Path) -> str:
    """Return a random secret that is kept in data_directory, so sessions survive a restart."""
    path = data_directory / "jwt-secret"
    if not path.exists():
        data_directory.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def export_settings(database_url: str, data_directory: Path) -> Settings:
    """Put the settings into the environment, where the worker and subprocesses read them."""
    os.environ["DATABASE_URL"] = database_url
    os.environ["JWT_SECRET"] = load_jwt_secret(data_directory)
    os.environ["MEDIA_DIRECTORY"] = str(data_directory / "media")
    os.environ.update(prepare_smtp_environment())
    return Settings()
