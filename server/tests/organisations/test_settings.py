import pytest

from tests.factories import create_case, create_organisation, create_user
from tests.time_tracking.helpers import create_site, get_refusal_code

IBAN = "DE89370400440532013000"


async def patch_organisation(client, **fields):
    return await client.patch("/organisation", json=fields)


async def test_patch_keeps_omitted_fields(manager_client):
    await patch_organisation(manager_client, taxNumber="315/5701/0815")
    await patch_organisation(manager_client, state="BY")

    organisation = (await manager_client.get("/organisation")).json()

    assert (organisation["taxNumber"], organisation["state"]) == ("315/5701/0815", "BY")


@pytest.mark.parametrize("value", [None, "", "  "])
async def test_blank_value_clears_an_optional_field(manager_client, value):
    await patch_organisation(manager_client, iban=IBAN)

    assert (await patch_organisation(manager_client, iban=value)).json()["iban"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"name": None},
        {"name": " "},
        {"state": "XX"},
        {"weeklyBreakRuleMinutes": 29},
        {"address": "a\x00"},
    ],
)
async def test_invalid_setting_is_refused(manager_client, fields):
    assert get_refusal_code(await patch_organisation(manager_client, **fields)) == "invalid_input"


@pytest.mark.parametrize(
    "text",
    [
        IBAN,
        " de89 3704 0044 0532 0130 00 ",
        "IBAN: DE89-3704-0044-0532-0130-00",
        "DE89\u00a03704\u202f0044\u200b0532 0130 00",
    ],
)
async def test_iban_is_normalized(manager_client, text):
    assert (await patch_organisation(manager_client, iban=text)).json()["iban"] == IBAN


async def test_foreign_iban_is_accepted(manager_client):
    response = await patch_organisation(manager_client, iban="NL91 ABNA 0417 1643 00")

    assert response.json()["iban"] == "NL91ABNA0417164300"


@pytest.mark.parametrize(
    "text", ["DE89370400440532031000", IBAN[:-1], "532013000", "-", "DEÄ9" + IBAN[4:]]
)
async def test_invalid_iban_is_refused(manager_client, text):
    assert get_refusal_code(await patch_organisation(manager_client, iban=text)) == "invalid_iban"


async def test_edited_welfare_office_is_listed(manager_client):
    office = (
        await manager_client.post("/welfare-offices", json={"name": "Amt", "email": ""})
    ).json()
    fields = {
        "name": "Jugendamt Süd",
        "address": "Markt 1\n44135 Dortmund",
        "email": "wjh@example.org",
    }

    await manager_client.put(f"/welfare-offices/{office['id']}", json=fields)

    assert (await manager_client.get("/welfare-offices")).json()["items"] == [office | fields]


async def test_invalid_welfare_office_email_is_refused(manager_client):
    response = await manager_client.post("/welfare-offices", json={"name": "Amt", "email": "wjh@"})

    assert get_refusal_code(response) == "invalid_input"


async def test_site_has_a_default_radius(manager_client):
    response = await manager_client.post("/sites", json={"name": "Büro", "lat": 51.5, "lng": 7.46})

    assert response.json()["radiusM"] == 150


async def test_edited_site_keeps_its_token(manager_client, organisation):
    site = await create_site(organisation.id)
    fields = {"name": "Büro Süd", "lat": 51.4, "lng": 7.4, "radiusM": 300}

    await manager_client.put(f"/sites/{site.id}", json=fields)

    expected = fields | {"id": str(site.id), "qrToken": site.qr_token}
    assert (await manager_client.get("/sites")).json()["items"] == [expected]


async def test_removed_site_is_not_listed(manager_client, organisation):
    site = await create_site(organisation.id)

    await manager_client.delete(f"/sites/{site.id}")

    assert (await manager_client.get("/sites")).json()["items"] == []


@pytest.mark.parametrize("path", ["/sites", "/welfare-offices"])
async def test_list_omits_rows_of_another_organisation(manager_client, path):
    foreign_organisation = await create_organisation()
    await create_site(foreign_organisation.id)
    await create_case(await create_user(foreign_organisation))

    assert (await manager_client.get(path)).json()["items"] == []
