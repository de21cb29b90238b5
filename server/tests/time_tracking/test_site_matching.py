import pytest

from tests.factories import create_organisation
from tests.time_tracking.helpers import (
    create_site,
    get_refusal_code,
    post_clock_in,
    post_event,
)


async def post_location(client, time, lat):
    return await post_event(client, "in", time, method="location", lat=lat, lng=7.46)


async def test_site_code_clocks_in(worker_client, site):
    response = await post_clock_in(worker_client, site, "08:00")

    open_session = response.json()["clock"]["openSession"]
    assert (open_session["method"], open_session["siteName"]) == ("qr", "Büro Nord")


async def test_site_code_of_another_organisation_is_unknown(worker_client):
    foreign_site = await create_site((await create_organisation()).id)

    response = await post_clock_in(worker_client, foreign_site, "08:00")

    assert get_refusal_code(response) == "unknown_site_code"


@pytest.mark.parametrize("fields", [{}, {"method": "qr"}, {"method": "location", "lat": 51.5}])
async def test_clock_in_requires_a_code_or_a_position(worker_client, site, fields):
    response = await post_event(worker_client, "in", "08:00", **fields)

    assert get_refusal_code(response) == "site_required"


async def test_position_149_m_from_the_site_clocks_in(worker_client, site):
    assert (await post_location(worker_client, "08:00", 51.50134)).status_code == 200


async def test_position_151_m_from_the_site_is_refused(worker_client, site):
    response = await post_location(worker_client, "08:00", 51.50136)

    assert get_refusal_code(response) == "outside_site_radius"


async def test_nearest_of_two_matching_sites_is_recorded(worker_client, organisation, site):
    await create_site(organisation.id, name="Wohngruppe", lat=51.501)

    response = await post_location(worker_client, "08:00", 51.5008)

    assert response.json()["clock"]["openSession"]["siteName"] == "Wohngruppe"


@pytest.mark.parametrize(
    ("time", "expected_code"), [("08:00", None), ("19:04", "site_code_replaced")]
)
async def test_replaced_token_is_valid_until_its_replacement(
    worker_client, manager_client, site, time, expected_code
):
    await manager_client.post(f"/sites/{site.id}/token")

    assert (await post_clock_in(worker_client, site, time)).json().get("code") == expected_code


async def test_new_token_clocks_in(worker_client, manager_client, site):
    qr_token = (await manager_client.post(f"/sites/{site.id}/token")).json()["qrToken"]

    response = await post_event(worker_client, "in", "19:04", method="qr", qrToken=qr_token)

    assert response.status_code == 200


@pytest.mark.parametrize(("time", "expected_code"), [("08:00", None), ("19:04", "site_removed")])
async def test_removed_site_is_valid_until_its_removal(
    worker_client, manager_client, site, time, expected_code
):
    await manager_client.delete(f"/sites/{site.id}")

    assert (await post_clock_in(worker_client, site, time)).json().get("code") == expected_code


@pytest.mark.parametrize(
    ("time", "expected_code"), [("08:00", None), ("19:04", "outside_site_radius")]
)
async def test_former_position_is_valid_until_the_site_moved(
    worker_client, manager_client, site, time, expected_code
):
    await manager_client.put(f"/sites/{site.id}", json={"name": site.name, "lat": 52, "lng": 8})

    assert (await post_location(worker_client, time, 51.5)).json().get("code") == expected_code
