import pytest

from tendero.accounts.models import EmailKind
from tendero.accounts.services.accounts import set_account_enabled
from tendero.accounts.services.businesses import regenerate_invite_code
from tendero.accounts.services.emails import queue_email
from tendero.accounts.services.members import add_member, remove_member, update_member
from tendero.testing.emails import send_queued_emails
from tendero.testing.factories import AccountFactory, BusinessFactory, MemberFactory

pytestmark = pytest.mark.django_db


def add_new_member(business, **account_values):
    return add_member(business=business, email=AccountFactory(**account_values).email, permissions=[])


def queue_reminder(member, order_count=1, customer_name="Lucía Paredes"):
    orders = [{"number": 1048, "customer_name": customer_name}]
    context = {"business_id": str(member.business_id), "order_count": order_count, "orders": orders}
    queue_email(account=member.account, kind=EmailKind.PENDING_ORDERS, context=context)


@pytest.mark.parametrize(
    ("kind", "language", "expected_subject"),
    [
        (EmailKind.SET_PASSWORD, "en", "Your Tendero account is ready"),
        (EmailKind.SET_PASSWORD, "es", "Tu cuenta de Tendero está lista"),
        (EmailKind.RESET_PASSWORD, "en", "Reset your Tendero password"),
        (EmailKind.RESET_PASSWORD, "es", "Restablece tu contraseña de Tendero"),
    ],
)
def test_password_email_is_in_the_account_language(kind, language, expected_subject):
    queue_email(account=AccountFactory(language=language), kind=kind)

    [message] = send_queued_emails()

    assert message.subject == expected_subject


def test_password_link_starts_with_the_public_url(settings):
    settings.PUBLIC_URL = "https://tendero.example"
    queue_email(account=AccountFactory(), kind=EmailKind.SET_PASSWORD)

    [message] = send_queued_emails()

    assert message.body_contains("https://tendero.example/password/")


@pytest.mark.parametrize("language", ["en", "es"])
def test_welcome_email_has_the_current_invite_code(business, language):
    add_new_member(business, language=language)
    regenerate_invite_code(business=business)

    [message] = send_queued_emails()

    assert message.body_contains(business.invite_code)


def test_removed_member_gets_no_welcome_email(business):
    remove_member(business=business, member_id=add_new_member(business).id)

    assert send_queued_emails() == []


def test_member_who_moved_gets_only_the_welcome_email_of_the_new_business(business):
    member = add_new_member(business)
    remove_member(business=business, member_id=member.id)
    add_member(business=BusinessFactory(name="El Sol"), email=member.account.email, permissions=[])

    assert [message.subject for message in send_queued_emails()] == ["Welcome to El Sol"]


def test_disabled_account_gets_no_email(business):
    set_account_enabled(account=add_new_member(business).account, is_enabled=False)

    assert send_queued_emails() == []


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\u2028"])
def test_line_break_in_a_business_name_adds_no_header(line_break):
    add_new_member(BusinessFactory(name=f"El Sol{line_break}Bcc: other@example.com"))

    [message] = send_queued_emails()

    assert message.message()["Subject"] == "Welcome to El Sol Bcc: other@example.com"


def test_markup_in_a_name_is_escaped_in_html(owner):
    queue_reminder(owner, customer_name="<i>Ana</i>")

    [message] = send_queued_emails()

    assert "&lt;i&gt;Ana&lt;/i&gt;" in message.alternatives[0].content


def test_name_is_unchanged_in_plain_text():
    add_new_member(BusinessFactory(name="Pan & {Café} <3"))

    [message] = send_queued_emails()

    assert "Pan & {Café} <3" in message.body


@pytest.mark.parametrize(
    ("language", "order_count", "expected_subject"),
    [
        ("en", 1, "1 order is waiting at La Esquina"),
        ("en", 2, "2 orders are waiting at La Esquina"),
        ("es", 1, "1 pedido en espera en La Esquina"),
        ("es", 2, "2 pedidos en espera en La Esquina"),
    ],
)
def test_reminder_subject_counts_the_orders(language, order_count, expected_subject):
    member = MemberFactory(account__language=language, business__name="La Esquina", permissions=["orders"])
    queue_reminder(member, order_count)

    [message] = send_queued_emails()

    assert message.subject == expected_subject


@pytest.mark.parametrize("expected_text", ["#1048", "Lucía Paredes", "and 4 more"])
def test_reminder_lists_its_orders_and_counts_the_rest(owner, expected_text):
    queue_reminder(owner, order_count=5)

    [message] = send_queued_emails()

    assert message.body_contains(expected_text)


def test_removed_member_gets_no_reminder(business):
    member = MemberFactory(business=business, permissions=["orders"])
    queue_reminder(member)
    remove_member(business=business, member_id=member.id)

    assert send_queued_emails() == []


def test_member_who_moved_gets_no_reminder_of_the_previous_business(business):
    member = MemberFactory(business=business, permissions=["orders"])
    queue_reminder(member)
    remove_member(business=business, member_id=member.id)
    MemberFactory(account=member.account, permissions=["orders"])

    assert send_queued_emails() == []


def test_member_who_lost_the_orders_permission_gets_no_reminder(business):
    member = MemberFactory(business=business, permissions=["orders"])
    queue_reminder(member)
    update_member(business=business, member_id=member.id, permissions=["stock"])

    assert send_queued_emails() == []
