import pytest

import tests.authorization.operations  # noqa: F401
from tests.authorization.table import EVERYONE, OPERATIONS, Scenario
from tests.factories import create_organisation, create_user


async def create_caller(caller_name, organisation, assigned_worker):
    match caller_name:
        case "anonymous":
            return None
        case "assigned_worker":
            return assigned_worker
        case "unassigned_worker":
            return await create_user(organisation)
        case "foreign_admin":
            return await create_user(await create_organisation(), role="admin")
        case role:
            return await create_user(organisation, role=role)


def test_table_lists_every_operation(app):
    paths = app.openapi()["paths"]

    assert set(OPERATIONS) == {
        f"{method.upper()} {path}" for path in paths for method in paths[path]
    }


@pytest.mark.parametrize("caller_name", sorted(EVERYONE))
@pytest.mark.parametrize("operation", sorted(OPERATIONS))
async def test_operation_admits_only_its_callers(
    operation,
    caller_name,
    organisation,
    case,
    worker,
    manager_client,
    client_factory,
    anonymous_client,
):
    allowed_callers, build_request = OPERATIONS[operation]
    caller = await create_caller(caller_name, organisation, worker)
    client = await client_factory(caller) if caller else anonymous_client
    request = await build_request(Scenario(organisation, case, worker, caller, manager_client))

    response = await client.request(operation.split()[0], **request)

    if caller_name in allowed_callers:
        assert response.is_success, response.text
    else:
        assert response.status_code == (403 if caller else 401)
