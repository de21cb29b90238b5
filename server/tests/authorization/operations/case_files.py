from tests.attachments.uploads import build_upload_request, create_attachment
from tests.authorization.table import CASE_MEMBERS, MANAGERS, allow_callers
from tests.service_records.signing import MONTH, build_signing_request, create_month_entry


@allow_callers("POST /attachments", CASE_MEMBERS)
async def upload_attachment(scenario):
    return build_upload_request(scenario.case)


@allow_callers("DELETE /attachments/{attachment_id}", MANAGERS)
async def delete_attachment_of_manager(scenario):
    attachment = await create_attachment(scenario.manager_client, scenario.case)
    return {"url": f"/attachments/{attachment['id']}"}


@allow_callers("GET /cases/{case_id}/attachments", CASE_MEMBERS)
async def list_attachments(scenario):
    return {"url": f"/cases/{scenario.case.id}/attachments"}


@allow_callers("GET /files/{key}", CASE_MEMBERS)
async def download_file(scenario):
    attachment = await create_attachment(scenario.manager_client, scenario.case)
    return {"url": f"/files/{attachment['fileKey']}"}


@allow_callers("GET /cases/{case_id}/service-records/{month}", CASE_MEMBERS)
async def get_service_month(scenario):
    return {"url": f"/cases/{scenario.case.id}/service-records/{MONTH}"}


@allow_callers("POST /service-records", CASE_MEMBERS)
async def sign_service_record(scenario):
    entry = await create_month_entry(scenario.case, scenario.worker)
    return build_signing_request(scenario.case, [entry])
