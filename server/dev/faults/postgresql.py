"""A scratch PostgreSQL instance that listens only on a socket in its own temporary directory."""

import os
import shutil
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Literal

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_program(name: str) -> str:
    """Search PATH, then the directories in which Debian keeps the server programs."""
    debian_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    search_path = os.pathsep.join([os.environ["PATH"], *map(str, debian_directories)])
    program = shutil.which(name, path=search_path)
    if program is None:
        raise SystemExit(f"{name} is not on PATH; install the PostgreSQL server")
    return program


class ScratchInstance:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.data_directory = directory / "data"
        self.database_url = f"postgresql:///postgres?user=fallnah&port=5432&host={directory}"

    def run_program(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [find_program(name), f"--pgdata={self.data_directory}", *arguments],
            check=True,
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
            user=SYSTEM_USER,
        )

    def start(self) -> None:
        options = f"-c listen_addresses='' -p 5432 -k {self.directory}"
        self.run_program("pg_ctl", "start", f"--options={options}", "--log=postgresql.log")

    def stop(self, mode: Literal["fast", "immediate"]) -> None:
        """Stop the instance. After `immediate`, the next start runs crash recovery."""
        self.run_program("pg_ctl", "stop", f"--mode={mode}")


@contextmanager
def run_scratch_instance() -> Iterator[ScratchInstance]:
    with tempfile.TemporaryDirectory(prefix="fallnah-postgresql-") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        instance = ScratchInstance(Path(directory))
        instance.run_program(
            "initdb", "--username=fallnah", "--auth=trust", "--locale=C.UTF-8", "--no-sync"
        )
        try:
            instance.start()
            yield instance
        finally:
            if (instance.data_directory / "postmaster.pid").exists():
                instance.stop("immediate")
