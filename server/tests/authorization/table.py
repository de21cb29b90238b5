"""The table of operations and the callers that each one admits.

A module in `operations/` adds a row with `@allow_callers`. The decorated function prepares the rows
that the operation needs and returns the arguments of a valid `httpx` request.
"""

from dataclasses import dataclass

MANAGERS = {"manager", "admin"}
CASE_MEMBERS = MANAGERS | {"assigned_worker"}
ORGANISATION_MEMBERS = CASE_MEMBERS | {"unassigned_worker"}
AUTHENTICATED = ORGANISATION_MEMBERS | {"foreign_admin"}
EVERYONE = AUTHENTICATED | {"anonymous"}

OPERATIONS = {}


@dataclass
class Scenario:
    organisation: object
    case: object
    worker: object  # Assigned to `case`.
    caller: object  # None for the anonymous caller.
    manager_client: object


def allow_callers(operation, callers):
    def register_operation(build_request):
        OPERATIONS[operation] = (callers, build_request)
        return build_request

    return register_operation
