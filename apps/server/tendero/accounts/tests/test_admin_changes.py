import pytest
from pytest_django.asserts import assertContains

from tendero.accounts.models import Account, Business, Role
from tendero.testing.clients import create_account_client, create_member_client
from tendero.testing.emails import send_queued_emails
from tendero.testing.factories import AccountFactory, MemberFactory
from tendero.testing.requests import run_concurrently, sign_in

pytestmark = pytest.mark.django_db

ACCOUNT_VALUES = {"email": "Rosa@Example.com", "name": "Rosa", "language": "en"}
BUSINESS_VALUES = {"name": "La Esquina", "country": "CO", "currency": "COP", "timezone": "America/Bogota"}


def add_record(browser, model_name, values):
    return browser.post(f"/admin/accounts/{model_name}/add/", values)


def change_record(browser, record, values):
    return browser.post(f"/admin/accounts/{record._meta.model_name}/{record.id}/change/", values)


def run_action(browser, action, *records):
    values = {"action": action, "_selected_action": [record.id for record in records]}
    return browser.get(browser.post(f"/admin/accounts/{records[0]._meta.model_name}/", values).url)


def get_membership(account):
    return create_account_client(account).get("/auth/me").json()["member"]


def test_new_account_gets_a_set_password_link(admin_browser):
    add_record(admin_browser, "account", ACCOUNT_VALUES)

    [message] = send_queued_emails()
    assert (message.to, message.subject) == (["rosa@example.com"], "Your Tendero account is ready")


def test_email_that_differs_only_in_case_is_a_duplicate(admin_browser, account):
    assertContains(add_record(admin_browser, "account", ACCOUNT_VALUES), "already exists")


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_issue_one_account(admin_browser):
    run_concurrently(*[lambda: add_record(admin_browser, "account", ACCOUNT_VALUES)] * 4)

    assert Account.objects.filter(email="rosa@example.com").count() == 1


def test_corrected_email_and_name_reach_the_membership(admin_browser, owner):
    change_record(admin_browser, owner.account, {**ACCOUNT_VALUES, "is_active": "on"})

    assert sign_in("rosa@example.com").json()["member"]["display_name"] == "Rosa"


def test_set_password_link_can_be_sent_again(admin_browser):
    run_action(admin_browser, "send_password_links", AccountFactory(password=None))

    assert [message.subject for message in send_queued_emails()] == ["Your Tendero account is ready"]


def test_link_for_a_disabled_account_is_refused(admin_browser):
    assertContains(run_action(admin_browser, "send_password_links", AccountFactory(is_active=False)), "is disabled")


def test_account_of_the_last_owner_can_be_disabled(admin_browser, owner, owner_client):
    run_action(admin_browser, "disable_accounts", owner.account)

    assert owner_client.get("/auth/me").status_code == 401


def test_clearing_the_enabled_box_revokes_the_tokens(admin_browser, owner, owner_client):
    change_record(admin_browser, owner.account, ACCOUNT_VALUES)

    assert not owner.account.device_tokens.exists()


def test_enabled_account_signs_in_again(admin_browser):
    account = AccountFactory(is_active=False)

    run_action(admin_browser, "enable_accounts", account)

    assert sign_in(account.email).status_code == 200


def test_business_is_created_with_its_owner(admin_browser, account):
    add_record(admin_browser, "business", {**BUSINESS_VALUES, "owner_email": account.email})

    membership = get_membership(account)
    assert (membership["business"]["name"], membership["role"]) == ("La Esquina", Role.OWNER)


def test_business_with_an_unknown_owner_is_not_created(admin_browser):
    response = add_record(admin_browser, "business", {**BUSINESS_VALUES, "owner_email": "unknown@example.com"})

    assertContains(response, "No account with this email is available to add.")
    assert not Business.objects.exists()


def test_refused_form_keeps_its_input(admin_browser):
    response = add_record(admin_browser, "business", {**BUSINESS_VALUES, "owner_email": "unknown@example.com"})

    assertContains(response, 'value="La Esquina"')


def test_refusal_does_not_affect_the_next_submission(admin_browser, account):
    add_record(admin_browser, "business", {**BUSINESS_VALUES, "owner_email": "unknown@example.com"})

    add_record(admin_browser, "business", {**BUSINESS_VALUES, "owner_email": account.email})

    assert Business.objects.count() == 1


def test_business_can_be_corrected(admin_browser, owner):
    change_record(admin_browser, owner.business, BUSINESS_VALUES)

    assert BUSINESS_VALUES.items() <= get_membership(owner.account)["business"].items()


def test_member_list_can_be_limited_to_one_business(admin_browser, owner):
    MemberFactory()

    response = admin_browser.get("/admin/accounts/member/", {"business__id__exact": owner.business_id})

    assert list(response.context["cl"].result_list) == [owner]


def test_new_member_form_labels_a_business_with_its_owner(admin_browser, business, owner):
    assertContains(admin_browser.get("/admin/accounts/member/add/"), f"{business.name} ({owner.account.email})")


def test_member_is_added_with_permissions(admin_browser, business, account):
    values = {"business": business.id, "email": account.email, "role": "staff", "permissions": ["stock", "orders"]}

    add_record(admin_browser, "member", values)

    assert get_membership(account)["permissions"] == ["stock", "orders"]


def test_member_of_another_business_cannot_be_added(admin_browser, business):
    values = {"business": business.id, "email": MemberFactory().account.email, "role": "staff"}

    assertContains(add_record(admin_browser, "member", values), "No account with this email is available to add.")


def test_every_permission_can_be_cleared(admin_browser):
    member = MemberFactory(permissions=["orders"])

    change_record(admin_browser, member, {"role": "staff"})

    assert get_membership(member.account)["permissions"] == []


def test_last_owner_cannot_be_demoted(admin_browser, owner):
    assertContains(change_record(admin_browser, owner, {"role": "staff"}), "is the last active owner")
    assert get_membership(owner.account)["role"] == Role.OWNER


def test_removing_the_whole_team_keeps_the_last_owner(admin_browser, owner, owner_client):
    staff_member = MemberFactory(business=owner.business, permissions=["orders"])

    assertContains(run_action(admin_browser, "remove_members", owner, staff_member), "is the last active owner")

    assert owner_client.get("/orders").status_code == 200
    assert create_member_client(staff_member).get("/orders").status_code == 403
