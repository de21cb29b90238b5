from tests.entries.requests import list_entry_ids
from tests.factories import create_entry


async def test_confidential_entry_is_hidden_from_another_assigned_worker(
    other_worker_client, case, worker
):
    await create_entry(case, worker, confidential=True)

    assert await list_entry_ids(other_worker_client, case) == []


async def test_confidential_entry_is_visible_to_author_case_lead_and_manager(
    worker_client, case_lead_client, manager_client, case, worker
):
    entry = await create_entry(case, worker, confidential=True)

    for client in (worker_client, case_lead_client, manager_client):
        assert await list_entry_ids(client, case) == [str(entry.id)]


async def test_confidential_entry_is_absent_from_another_workers_snapshot(
    other_worker_client, case, worker
):
    await create_entry(case, worker, confidential=True)
    visible_entry = await create_entry(case, worker)

    response = await other_worker_client.get("/sync/snapshot")

    assert response.json()["entries"]["id"] == [str(visible_entry.id)]


async def test_hidden_entry_counts_in_used_minutes(other_worker_client, case, worker):
    await create_entry(case, worker, confidential=True, duration_minutes=90)

    response = await other_worker_client.get(f"/cases/{case.id}")

    assert list(response.json()["usedMinutesByMonth"].values()) == [90]
