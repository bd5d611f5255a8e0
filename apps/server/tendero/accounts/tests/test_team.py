from functools import partial

import pytest
from django.db import IntegrityError, transaction

from tendero.accounts.models import Member, Role
from tendero.testing.clients import create_member_client
from tendero.testing.emails import send_queued_emails
from tendero.testing.factories import AccountFactory, MemberFactory
from tendero.testing.requests import get_field_error_codes, get_status_and_code, run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture
def staff_member(business):
    return MemberFactory(business=business, permissions=["orders"])


def add_member(client, email, permissions=()):
    return client.post("/members", {"email": email, "permissions": permissions})


def remove_member(client, member):
    return client.delete(f"/members/{member.id}")


def demote_member(client, member):
    return client.patch(f"/members/{member.id}", {"role": "staff"})


def test_team_lists_the_active_members_with_owners_first(staff_member, owner, owner_client):
    MemberFactory(business=owner.business, active=False)

    assert [row["id"] for row in owner_client.get("/members").json()] == [str(owner.id), str(staff_member.id)]


def test_account_is_added_as_staff_whatever_the_email_case(owner_client, account):
    member = add_member(owner_client, " ROSA@example.com ", ["stock", "stock"]).json()

    assert (member["email"], member["role"], member["permissions"]) == (account.email, "staff", ["stock"])


def test_new_member_gets_the_invite_code_by_email(business, owner_client, account):
    add_member(owner_client, account.email)

    [message] = send_queued_emails()
    assert message.body_contains(business.invite_code)


def test_unknown_permission_is_refused(owner_client, account):
    response = add_member(owner_client, account.email, ["team"])

    assert get_field_error_codes(response) == {"permissions": "invalid_choice"}


def test_unknown_email_is_refused(owner_client):
    assert get_field_error_codes(add_member(owner_client, "unknown@example.com")) == {"email": "account_unavailable"}


@pytest.mark.parametrize("email", ["linked@example.com", "disabled@example.com", "administrator@example.com"])
def test_unavailable_account_gets_the_response_of_an_unknown_email(owner_client, email):
    MemberFactory(account__email="linked@example.com")
    AccountFactory(email="disabled@example.com", is_active=False)
    AccountFactory(email="administrator@example.com", is_staff=True)

    assert add_member(owner_client, email).json() == add_member(owner_client, "unknown@example.com").json()


def test_current_member_cannot_be_added_again(owner, owner_client):
    assert get_field_error_codes(add_member(owner_client, owner.account.email)) == {"email": "already_member"}


def test_database_allows_one_active_membership_per_account(owner):
    with pytest.raises(IntegrityError, match="member_active_unique"), transaction.atomic():
        MemberFactory(account=owner.account)


def test_permission_change_applies_to_the_next_request(owner_client, staff_member):
    staff_client = create_member_client(staff_member)

    owner_client.patch(f"/members/{staff_member.id}", {"permissions": ["customers"]})

    assert (staff_client.get("/orders").status_code, staff_client.get("/customers").status_code) == (403, 200)


def test_removal_unlinks_the_account_on_its_next_request(owner_client, staff_member):
    staff_client = create_member_client(staff_member)

    remove_member(owner_client, staff_member)

    assert staff_client.get("/auth/me").json() == {"member": None}


def test_removal_keeps_the_row(owner_client, staff_member):
    remove_member(owner_client, staff_member)

    assert Member.objects.get(active=False).display_name == staff_member.display_name


def test_removed_member_cannot_be_edited(owner_client, staff_member):
    remove_member(owner_client, staff_member)

    assert owner_client.patch(f"/members/{staff_member.id}", {"role": "owner"}).status_code == 404


def test_former_owner_is_added_again_with_only_the_new_access(business, owner_client):
    former_owner = MemberFactory(business=business, role=Role.OWNER, permissions=["reports"], active=False)

    member = add_member(owner_client, former_owner.account.email, ["stock"]).json()

    assert (member["id"], member["role"], member["permissions"]) == (str(former_owner.id), "staff", ["stock"])


def test_former_member_of_another_business_can_be_added(owner_client):
    assert add_member(owner_client, MemberFactory(active=False).account.email).status_code == 201


@pytest.mark.parametrize("end_ownership", [remove_member, demote_member])
def test_last_owner_stays_an_owner(owner, owner_client, end_ownership):
    assert get_status_and_code(end_ownership(owner_client, owner)) == (409, "last_owner")


@pytest.mark.parametrize("member_values", [{"active": False}, {"account__is_active": False}])
def test_removed_or_disabled_owner_is_not_a_remaining_owner(owner, owner_client, member_values):
    MemberFactory(business=owner.business, role=Role.OWNER, **member_values)

    assert get_status_and_code(demote_member(owner_client, owner)) == (409, "last_owner")


def test_owner_can_be_demoted_after_promoting_another_member(owner, owner_client, staff_member):
    owner_client.patch(f"/members/{staff_member.id}", {"role": "owner"})

    assert demote_member(owner_client, owner).json()["role"] == "staff"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("end_ownership", [remove_member, demote_member])
def test_concurrent_requests_leave_one_owner(business, end_ownership):
    owners = MemberFactory.create_batch(4, business=business, role=Role.OWNER)

    run_concurrently(*[partial(end_ownership, create_member_client(owner), owner) for owner in owners])

    assert Member.objects.filter(role=Role.OWNER, active=True).count() == 1


@pytest.mark.django_db(transaction=True)
def test_account_added_by_several_businesses_at_once_joins_one(account):
    clients = [create_member_client(owner) for owner in MemberFactory.create_batch(4, role=Role.OWNER)]

    responses = run_concurrently(*[partial(add_member, client, account.email) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]
