"""A size-limited media directory, so that filling it cannot fill the machine's disk."""

import os
import shutil
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

VOLUME_BYTES = 128 * 1024 * 1024


@contextmanager
def mount_media_volume() -> Iterator[Path]:
    """Yield a tmpfs in a private mount namespace, which ends when this process closes the pipe."""
    script = f'mount -t tmpfs -o size={VOLUME_BYTES} tmpfs "$0" && echo mounted && exec cat'
    with (
        tempfile.TemporaryDirectory(prefix="fallnah-media-") as mount_point,
        subprocess.Popen(
            ["unshare", "--map-root-user", "--mount", "sh", "-c", script, mount_point],
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
        ) as process,
    ):
        if not (process.stdout and process.stdout.readline()):
            raise SystemExit("cannot mount a tmpfs: `unshare` needs root or user namespaces")
        yield Path(f"/proc/{process.pid}/root{mount_point}")


@contextmanager
def fill_media_volume(media_directory: Path, free_bytes: int) -> Iterator[None]:
    """Occupy all but free_bytes of the volume."""
    usage = shutil.disk_usage(media_directory)
    if usage.total != VOLUME_BYTES:
        raise ValueError(f"media_directory must have {VOLUME_BYTES} bytes, got {usage.total}")
    padding_path = media_directory / "padding"
    try:
        # Clients keep writing, so the free space is known only once a write fails.
        with suppress(OSError):
            padding_path.write_bytes(bytes(VOLUME_BYTES))
        os.truncate(padding_path, padding_path.stat().st_size - free_bytes)
        yield
    finally:
        padding_path.unlink()
