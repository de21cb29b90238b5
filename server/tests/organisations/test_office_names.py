from sqlalchemy import select

from fallnah.models.organisations import Organisation, WelfareOffice
from tests.concurrency import send_during_transaction
from tests.factories import create_organisation, insert_row
from tests.time_tracking.helpers import get_refusal_code


async def post_office(client, name):
    return await client.post("/welfare-offices", json={"name": name})


async def create_and_rename_office(client, name, new_name):
    office = (await post_office(client, name)).json()
    return await client.put(f"/welfare-offices/{office['id']}", json={"name": new_name})


async def test_existing_name_is_refused_in_any_letter_case(manager_client):
    await post_office(manager_client, "Jugendamt Süd")

    assert (
        get_refusal_code(await post_office(manager_client, " JUGENDAMT SÜD")) == "office_name_taken"
    )


async def test_renaming_to_an_existing_name_is_refused(manager_client):
    await post_office(manager_client, "Jugendamt Süd")

    response = await create_and_rename_office(manager_client, "Jugendamt Ost", "jugendamt süd")

    assert get_refusal_code(response) == "office_name_taken"


async def test_office_does_not_conflict_with_its_own_name(manager_client):
    response = await create_and_rename_office(manager_client, "jugendamt süd", "Jugendamt Süd")

    assert response.json()["name"] == "Jugendamt Süd"


async def test_name_in_another_organisation_is_no_conflict(manager_client):
    foreign_organisation = await create_organisation()
    await insert_row(WelfareOffice(org_id=foreign_organisation.id, name="Jugendamt Süd"))

    assert (await post_office(manager_client, "Jugendamt Süd")).status_code == 200


async def test_one_of_two_concurrent_requests_creates_the_office(manager_client, organisation):
    responses = await send_during_transaction(
        select(Organisation.id).filter_by(id=organisation.id).with_for_update(),
        *(post_office(manager_client, "Jugendamt Süd") for _ in range(2)),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
