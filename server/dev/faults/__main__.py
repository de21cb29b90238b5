import asyncio
from collections import Counter
from dataclasses import dataclass, field, replace
from pathlib import Path
from typing import Annotated, Literal
from uuid import uuid4

import typer

from dev.faults.api_process import ApiProcess, find_free_port
from dev.faults.checks import Comparison, compare_files, compare_rows
from dev.faults.client import RECOVERY_TIMEOUT_SECONDS
from dev.faults.media_volume import fill_media_volume, mount_media_volume
from dev.faults.postgresql import ScratchInstance, run_scratch_instance
from dev.faults.workload import YEAR, AcknowledgedWrites, Writer, create_writers
from fallnah.database import begin_standalone_transaction

RESULTS_PER_PHASE = 60
POLL_INTERVAL_SECONDS = 0.01
# Enough for a signature or a thumbnail but not for a PDF, so that writes also fail halfway.
FULL_VOLUME_FREE_BYTES = 16 * 1024


@dataclass
class FaultRun:
    api: ApiProcess
    postgresql: ScratchInstance
    media_directory: Path
    writers: list[Writer] = field(default_factory=list)
    result_counts: Counter[str] = field(default_factory=Counter)
    is_writing: bool = True

    async def wait_for_results(self, result: Literal["200", "503"]) -> None:
        """Wait for RESULTS_PER_PHASE more results, which shows that a fault began or ended."""
        expected_count = self.result_counts[result] + RESULTS_PER_PHASE
        async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
            while True:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
                if self.result_counts[result] >= expected_count:
                    return

    async def kill_api(self) -> None:
        self.api.kill()
        self.api.start()

    async def restart_postgresql(self, mode: Literal["fast", "immediate"] = "fast") -> None:
        await asyncio.to_thread(self.postgresql.stop, mode)
        await self.wait_for_results("503")
        await asyncio.to_thread(self.postgresql.start)

    async def crash_postgresql(self) -> None:
        await self.restart_postgresql("immediate")

    async def fill_media_directory(self) -> None:
        with fill_media_volume(self.media_directory, FULL_VOLUME_FREE_BYTES):
            await self.wait_for_results("503")
            # Entries must still be saved. No writer bills this month.
            writer = replace(self.writers[0], month=f"{YEAR - 1}-12")
            await writer.save_entry(str(uuid4()), base_version=0)

    async def write_visits(self, writer: Writer) -> None:
        while self.is_writing:
            await writer.write_visit()
        # Raises on 401, so every user is still signed in with the token from before the faults.
        await writer.client.send_request("GET", "/sync/snapshot")

    async def inject_faults(self, admin_code: str, round_count: int) -> list[Comparison]:
        writes = AcknowledgedWrites()
        self.writers = await create_writers(self.api.origin, admin_code, writes, self.result_counts)
        faults = [
            self.kill_api,
            self.crash_postgresql,
            self.restart_postgresql,
            self.fill_media_directory,
        ]
        async with asyncio.TaskGroup() as task_group:
            for writer in self.writers:
                task_group.create_task(self.write_visits(writer))
            await self.wait_for_results("200")
            for inject_fault in faults * round_count:
                previous_counts = self.result_counts.copy()
                await inject_fault()
                await self.wait_for_results("200")
                typer.echo(f"{inject_fault.__name__}: {dict(self.result_counts - previous_counts)}")
            self.is_writing = False
        async with begin_standalone_transaction(self.postgresql.database_url) as session:
            return [
                *await compare_rows(session, writes),
                *await compare_files(session, writes, self.media_directory),
            ]


def main(
    round_count: Annotated[int, typer.Option("--rounds", min=1, help="Runs of each fault.")] = 5,
    port: Annotated[int | None, typer.Option(help="Default: a free port.")] = None,
    log_path: Annotated[Path, typer.Option(help="Receives the API's log.")] = Path("faults.log"),
) -> None:
    with run_scratch_instance() as postgresql, mount_media_volume() as media_directory:
        api = ApiProcess(
            postgresql.database_url, media_directory, port or find_free_port(), log_path
        )
        api.run_command("migrate")
        output = api.run_command(
            "create-organisation", "--name=Lindenhof", "--admin-name=Sabine Krüger", "--state=NW"
        )
        api.start()
        try:
            fault_run = FaultRun(api, postgresql, media_directory)
            comparisons = asyncio.run(fault_run.inject_faults(output.split()[-1], round_count))
        finally:
            api.kill()
    for comparison in comparisons:
        typer.echo(
            f"{comparison.name}: {comparison.expected_count} expected, "
            f"{comparison.missing_count} missing, {comparison.unexpected_count} unexpected"
        )
    if any(comparison.missing_count or comparison.unexpected_count for comparison in comparisons):
        raise SystemExit("FAILED: the stored data differs from the acknowledged writes")
    typer.echo("PASSED: no write lost or duplicated, no file missing, no user signed out")


if __name__ == "__main__":
    typer.run(main)
