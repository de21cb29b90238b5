import asyncio
import datetime as dt

import pytest
from sqlalchemy import select

from fallnah.dates import get_current_instant
from fallnah.models.access_log import AccessLog
from fallnah.models.accounts import User
from tests.factories import create_appointment, create_entry, create_user, fetch_all
from tests.time_tracking.helpers import get_refusal_code


async def post_invite(client, **fields):
    return await client.post(
        "/invites", json={"displayName": "Jonas Weber", "role": "worker"} | fields
    )


async def exchange_code(client, sign_in_code):
    return await client.post("/auth/exchange", json={"code": sign_in_code["code"]})


async def fetch_session_status(client):
    return (await client.get("/me/absences")).status_code


async def fetch_pending_invites(client):
    team = (await client.get("/team?month=2026-10")).json()
    return {member["id"]: member["codeExpiresAt"] for member in team["pendingInvites"]}


async def test_invite_signs_in_the_new_member(manager_client, anonymous_client):
    invite = (await post_invite(manager_client, role="manager")).json()

    user = (await exchange_code(anonymous_client, invite)).json()["user"]

    assert (user["id"], user["role"]) == (invite["userId"], "manager")


async def test_invite_sets_the_first_target(manager_client):
    invite = (await post_invite(manager_client, targetWeeklyMinutes=1170)).json()

    member = (await manager_client.get(f"/members/{invite['userId']}")).json()

    assert member["targetWeeklyMinutes"] == 1170


async def test_invite_is_pending_until_it_is_used(manager_client, anonymous_client):
    invite = (await post_invite(manager_client)).json()
    assert (await fetch_pending_invites(manager_client))[invite["userId"]] == invite["expiresAt"]

    await exchange_code(anonymous_client, invite)

    assert invite["userId"] not in await fetch_pending_invites(manager_client)


async def test_expired_invite_stays_listed_without_a_valid_code(manager_client, time_machine):
    invite = (await post_invite(manager_client)).json()
    time_machine.move_to(get_current_instant() + dt.timedelta(days=7))

    assert (await fetch_pending_invites(manager_client))[invite["userId"]] is None


async def test_new_code_revokes_the_sessions_of_the_member(manager_client, worker_client, worker):
    await manager_client.post(f"/members/{worker.id}/sign-in-code")

    assert await fetch_session_status(worker_client) == 401


async def test_new_code_replaces_an_unused_code(manager_client, anonymous_client):
    invite = (await post_invite(manager_client)).json()

    new_code = (await manager_client.post(f"/members/{invite['userId']}/sign-in-code")).json()

    assert (await exchange_code(anonymous_client, invite)).status_code == 400
    assert (await exchange_code(anonymous_client, new_code)).status_code == 200


async def test_own_code_revokes_the_session_only_when_used(admin_client, admin, anonymous_client):
    sign_in_code = (await admin_client.post(f"/members/{admin.id}/sign-in-code")).json()
    assert await fetch_session_status(admin_client) == 200

    await exchange_code(anonymous_client, sign_in_code)

    assert await fetch_session_status(admin_client) == 401


async def test_only_an_admin_invites_an_admin(manager_client, admin_client):
    assert (await post_invite(manager_client, role="admin")).status_code == 403
    assert (await post_invite(admin_client, role="admin")).status_code == 200


async def test_manager_cannot_promote_themselves(manager_client, manager):
    await manager_client.put(f"/members/{manager.id}/role", json={"role": "admin"})
    await manager_client.patch(f"/members/{manager.id}", json={"role": "admin"})

    assert (await manager_client.get(f"/members/{manager.id}")).json()["role"] == "manager"


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/sign-in-code", None),
        ("POST", "/deactivate", None),
        ("POST", "/reactivate", None),
        ("PUT", "/role", {"role": "worker"}),
        ("PATCH", "", {"displayName": "Petra Vogel"}),
        ("POST", "/targets", {"weeklyMinutes": 600}),
        ("POST", "/absences", {"kind": "sick", "from": "2026-10-05", "to": "2026-10-05"}),
    ],
)
async def test_manager_cannot_act_on_an_admin(manager_client, admin, method, path, body):
    response = await manager_client.request(method, f"/members/{admin.id}{path}", json=body)

    assert response.status_code == 403


async def test_promotion_to_admin_revokes_a_code_issued_by_a_manager(
    manager_client, admin_client, anonymous_client
):
    invite = (await post_invite(manager_client)).json()

    await admin_client.put(f"/members/{invite['userId']}/role", json={"role": "admin"})

    assert (await exchange_code(anonymous_client, invite)).status_code == 400


async def test_promotion_to_admin_replaces_the_session_with_a_code(
    admin_client, worker_client, anonymous_client, worker
):
    response = await admin_client.put(f"/members/{worker.id}/role", json={"role": "admin"})

    assert await fetch_session_status(worker_client) == 401
    exchange = await exchange_code(anonymous_client, response.json()["signInCode"])
    assert exchange.json()["user"]["role"] == "admin"


async def test_promotion_to_manager_applies_to_the_current_session(
    admin_client, worker_client, worker
):
    await admin_client.put(f"/members/{worker.id}/role", json={"role": "manager"})

    assert (await worker_client.get("/organisation")).status_code == 200


async def demote_member(client, member):
    return await client.put(f"/members/{member.id}/role", json={"role": "manager"})


async def deactivate_member(client, member):
    return await client.post(f"/members/{member.id}/deactivate")


@pytest.mark.parametrize("remove_admin", [demote_member, deactivate_member])
class TestLastAdmin:
    async def test_last_admin_is_kept(self, admin_client, admin, remove_admin):
        assert get_refusal_code(await remove_admin(admin_client, admin)) == "last_admin"

    async def test_invited_admin_does_not_count(self, admin_client, admin, remove_admin):
        await post_invite(admin_client, role="admin")

        assert get_refusal_code(await remove_admin(admin_client, admin)) == "last_admin"

    @pytest.mark.parametrize("is_mutual", [False, True])
    async def test_concurrent_requests_leave_one_admin(
        self, client_factory, organisation, remove_admin, is_mutual
    ):
        admins = [await create_user(organisation, role="admin") for _ in range(2)]
        clients = [await client_factory(admin) for admin in admins]

        await asyncio.gather(*map(remove_admin, clients, admins[::-1] if is_mutual else admins))

        query = select(User).where(
            User.org_id == organisation.id, User.role == "admin", User.active
        )
        assert len(await fetch_all(query)) == 1


async def test_deactivated_member_gets_no_code(manager_client, worker):
    await deactivate_member(manager_client, worker)

    response = await manager_client.post(f"/members/{worker.id}/sign-in-code")

    assert get_refusal_code(response) == "member_inactive"


async def test_reactivation_does_not_restore_old_sessions(manager_client, worker_client, worker):
    await deactivate_member(manager_client, worker)

    member = (await manager_client.post(f"/members/{worker.id}/reactivate")).json()

    assert member["active"] is True
    assert await fetch_session_status(worker_client) == 401


async def test_patch_keeps_an_omitted_cost_rate(manager_client, worker):
    await manager_client.patch(f"/members/{worker.id}", json={"hourlyRateCents": 3250})

    response = await manager_client.patch(
        f"/members/{worker.id}", json={"displayName": "Lena Roth"}
    )

    member = response.json()
    assert (member["displayName"], member["hourlyRateCents"]) == ("Lena Roth", 3250)


async def test_undocumented_visits_are_the_started_ones_without_an_entry(
    manager_client, case, worker, other_worker
):
    undocumented = await create_appointment(case, worker)
    await create_entry(case, worker, appointment_id=(await create_appointment(case, worker)).id)
    await create_appointment(case, worker, get_current_instant() + dt.timedelta(days=1))
    await create_appointment(case, other_worker)

    response = await manager_client.get(f"/members/{worker.id}/undocumented-visits")

    assert [item["appointmentId"] for item in response.json()["items"]] == [str(undocumented.id)]


async def test_undocumented_visits_are_logged_as_a_view(manager_client, case, worker):
    await create_appointment(case, worker)

    await manager_client.get(f"/members/{worker.id}/undocumented-visits")

    assert await fetch_all(select(AccessLog.action).where(AccessLog.case_id == case.id)) == ["view"]
