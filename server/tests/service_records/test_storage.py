import errno
from pathlib import Path

from tests.service_records.signing import create_month_entry, sign_entries


async def test_signature_file_is_removed_if_the_pdf_cannot_be_stored(
    worker_client, case, worker, settings, tmp_path, monkeypatch
):
    write_bytes = Path.write_bytes

    def write_unless_pdf(path, content):
        if content.startswith(b"%PDF"):
            raise OSError(errno.ENOSPC, "No space left on device")
        return write_bytes(path, content)

    monkeypatch.setattr(settings, "media_directory", tmp_path)
    monkeypatch.setattr(Path, "write_bytes", write_unless_pdf)

    response = await sign_entries(worker_client, case, [await create_month_entry(case, worker)])

    assert response.status_code == 503
    assert list(tmp_path.glob("*/*")) == []
