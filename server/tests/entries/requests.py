from tests.factories import build_entry_body


async def put_entry(client, entry_id, case, **fields):
    return await client.put(f"/entries/{entry_id}", json=build_entry_body(case, **fields))


async def delete_entry(client, entry_id, version):
    return await client.delete(f"/entries/{entry_id}", params={"version": version})


async def list_entry_ids(client, case, **parameters):
    response = await client.get(f"/cases/{case.id}/entries", params=parameters)
    return [item["id"] for item in response.json()["items"]]


async def list_revision_texts(client, entry_id):
    response = await client.get(f"/entries/{entry_id}/history")
    return [revision["text"] for revision in response.json()["revisions"]]


async def get_used_minutes(client, case):
    return (await client.get(f"/cases/{case.id}")).json()["usedMinutesByMonth"]
