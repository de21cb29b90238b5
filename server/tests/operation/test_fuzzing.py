"""Sends Schemathesis' valid and invalid requests to every operation, as every caller.

Generated ids name no row, so each request is mixed with the authorisation table's valid request.
Every seed has its own rows. For a longer run: `FUZZ_SEED_COUNT=20 pytest <this file>`.
"""

import os
import random
from itertools import cycle, islice
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from httpx import URL, ASGITransport, AsyncClient
from requests import Request
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

import tests.authorization.operations  # noqa: F401
from tests.authorization.conftest import smtp_host  # noqa: F401
from tests.authorization.table import OPERATIONS, Scenario
from tests.authorization.test_operations import create_caller

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SEEDS = range(int(os.environ.get("FUZZ_SEED_COUNT", "1")))
EXAMPLE_COUNT_BY_MODE = {GenerationMode.POSITIVE: 5, GenerationMode.NEGATIVE: 2}
CASES_PER_ALLOWED_CALLER = 2
# Least privileged first: a permitted request can delete or lock the row that later ones address.
CALLER_NAMES = [
    "anonymous",
    "foreign_admin",
    "unassigned_worker",
    "assigned_worker",
    "manager",
    "admin",
]


def generate_cases(operation, seed):
    method, path = operation.split()
    api_operation = SCHEMA[path][method]
    if not (api_operation.path_parameters or api_operation.query or api_operation.body):
        return [api_operation.Case()]
    return [
        case
        for mode, example_count in EXAMPLE_COUNT_BY_MODE.items()
        for case in draw_cases(
            api_operation.as_strategy(mode), example_count, f"{operation} {seed}"
        )
    ]


def draw_cases(strategy, example_count, seed):
    cases = []

    @hypothesis.seed(seed)
    @hypothesis.settings(
        database=None,
        deadline=None,
        max_examples=example_count,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


class RequestMixer:
    """Replaces generated values with those of a valid request, or with the id of another row."""

    def __init__(self, valid_request, row_ids, seed):
        self.url = URL(valid_request["url"])
        files = {name: file[1] for name, file in valid_request.get("files", {}).items()}
        self.body = valid_request.get("json") or valid_request.get("data", {}) | files
        self.row_ids = row_ids
        self.random = random.Random(seed)

    def mix_values(self, generated_values, valid_values):
        if not isinstance(generated_values, dict):
            return generated_values
        values = dict(generated_values)
        for name in sorted({*generated_values, *valid_values}):
            is_id = name.lower().endswith(("id", "key"))
            weights = (8, 1, 1) if is_id else (6, 0, 4)
            [source] = self.random.choices(["valid", "other_row", "generated"], weights)
            if source == "other_row":
                values[name] = self.random.choice(self.row_ids)
            elif source == "valid" and name in valid_values:
                values[name] = valid_values[name]
            elif source == "valid":
                del values[name]
        return values

    def mix_case(self, case):
        segments = zip(case.path.split("/"), self.url.path.split("/"), strict=True)
        path_parameters = {name[1:-1]: value for name, value in segments if name.startswith("{")}
        return case.operation.Case(
            path_parameters=self.mix_values(case.path_parameters, path_parameters),
            query=self.mix_values(case.query, dict(self.url.params)),
            body=self.mix_values(case.body, self.body),
            media_type=case.media_type,
        )


async def send_case(client, case):
    """Serialise case as Schemathesis does, and send it on the event loop that the app runs on."""
    request = Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    return await client.request(
        request.method, request.url, content=request.body, headers=dict(request.headers)
    )


@pytest.mark.parametrize("operation", sorted(OPERATIONS))
@pytest.mark.parametrize("seed", SEEDS)
async def test_response_matches_the_schema_and_is_no_server_error(
    operation, seed, app, organisation, case, worker, manager, manager_client, client_factory
):
    allowed_callers, build_request = OPERATIONS[operation]
    valid_request = await build_request(
        Scenario(organisation, case, worker, worker, manager_client)
    )
    row_ids = [str(row_id) for row_id in (case.id, case.welfare_office_id, worker.id, manager.id)]
    mixer = RequestMixer(valid_request, row_ids, f"{operation} {seed}")
    generated_cases = cycle(generate_cases(operation, seed))
    # An address of its own keeps these invalid sign-in codes out of other tests' failure count.
    anonymous_client = AsyncClient(
        transport=ASGITransport(app, client=("192.0.2.1", 1)), base_url="http://localhost"
    )

    for caller_name in CALLER_NAMES:
        caller = await create_caller(caller_name, organisation, worker)
        client = await client_factory(caller) if caller else anonymous_client
        case_count = CASES_PER_ALLOWED_CALLER if caller_name in allowed_callers else 1
        for generated_case in islice(generated_cases, case_count):
            mixed_case = mixer.mix_case(generated_case)
            mixed_case.validate_response(await send_case(client, mixed_case), checks=CHECKS)
