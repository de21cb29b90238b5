from tests.authorization.table import MANAGERS, allow_callers

# These operations name no id, so another organisation's admin acts on their own organisation.
ALL_MANAGERS = MANAGERS | {"foreign_admin"}
SITE_BODY = {"name": "Büro Nord", "lat": 51.5, "lng": 7.46}


async def create_site_url(scenario):
    response = await scenario.manager_client.post("/sites", json=SITE_BODY)
    return f"/sites/{response.json()['id']}"


@allow_callers("GET /organisation", ALL_MANAGERS)
async def get_organisation(scenario):
    return {"url": "/organisation"}


@allow_callers("PATCH /organisation", ALL_MANAGERS)
async def update_organisation(scenario):
    return {"url": "/organisation", "json": {"state": "BY"}}


@allow_callers("GET /welfare-offices", ALL_MANAGERS)
async def list_welfare_offices(scenario):
    return {"url": "/welfare-offices"}


@allow_callers("POST /welfare-offices", ALL_MANAGERS)
async def create_welfare_office(scenario):
    return {"url": "/welfare-offices", "json": {"name": "Jugendamt Süd"}}


@allow_callers("PUT /welfare-offices/{office_id}", MANAGERS)
async def update_welfare_office(scenario):
    url = f"/welfare-offices/{scenario.case.welfare_office_id}"
    return {"url": url, "json": {"name": "Jugendamt Süd"}}


@allow_callers("GET /sites", ALL_MANAGERS)
async def list_sites(scenario):
    return {"url": "/sites"}


@allow_callers("POST /sites", ALL_MANAGERS)
async def create_site(scenario):
    return {"url": "/sites", "json": SITE_BODY}


@allow_callers("PUT /sites/{site_id}", MANAGERS)
async def update_site(scenario):
    return {"url": await create_site_url(scenario), "json": SITE_BODY}


@allow_callers("POST /sites/{site_id}/token", MANAGERS)
async def replace_site_token(scenario):
    return {"url": f"{await create_site_url(scenario)}/token"}


@allow_callers("DELETE /sites/{site_id}", MANAGERS)
async def remove_site(scenario):
    return {"url": await create_site_url(scenario)}
