"""The production server as a subprocess that can be killed and restarted."""

import secrets
import socket
import subprocess
import sys
from pathlib import Path

FALLNAH_COMMAND = str(Path(sys.executable).with_name("fallnah"))


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class ApiProcess:
    def __init__(self, database_url: str, media_directory: Path, port: int, log_path: Path) -> None:
        self.origin = f"http://127.0.0.1:{port}"
        self.port = port
        self.log_path = log_path
        self.environment = {
            "DATABASE_URL": database_url,
            "JWT_SECRET": secrets.token_hex(32),
            "MEDIA_DIRECTORY": str(media_directory),
        }

    def run_command(self, *arguments: str) -> str:
        """Run an operator command and return its output."""
        command = [FALLNAH_COMMAND, *arguments]
        return subprocess.check_output(command, env=self.environment, text=True)

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                [FALLNAH_COMMAND, "serve", f"--port={self.port}"],
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()
