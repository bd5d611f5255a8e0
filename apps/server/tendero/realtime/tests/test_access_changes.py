import pytest

from tendero.accounts.models import Account, DeviceToken, Member
from tendero.accounts.services.accounts import set_account_enabled
from tendero.realtime import consumer
from tendero.realtime.consumer import CLOSE_CODE_ACCESS_REVOKED
from tendero.testing.clients import create_member_client
from tendero.testing.factories import MemberFactory
from tendero.testing.requests import place_order

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def member(business):
    return MemberFactory(business=business, permissions=["catalog", "orders"])


@pytest.fixture
def member_client(member):
    return create_member_client(member)


@pytest.fixture
def socket(open_socket, member_client):
    """A socket that has finished the access check that follows its handshake."""
    socket = open_socket(member_client.token)
    socket.read_published_events()
    return socket


class TestPublishedChange:
    """A read times out before the periodic recheck is due, so only the published message can pass these tests."""

    def test_permission_change_sends_the_new_membership(self, socket, member, member_client, owner_client):
        owner_client.patch(f"/members/{member.id}", {"permissions": ["stock"]})

        membership = member_client.get("/auth/me").json()["member"]
        assert socket.read_event() == {"type": "member.updated", "id": str(member.id), "row": membership}

    def test_lost_permission_stops_its_events(self, socket, member, owner_client, customer_client, product):
        owner_client.patch(f"/members/{member.id}", {"permissions": ["catalog"]})

        place_order(customer_client, (product, 1))

        assert [event["type"] for event in socket.read_published_events()] == ["member.updated", "stock.changed"]

    def test_lost_catalog_permission_removes_costs(self, socket, member, owner_client, customer_client, product):
        owner_client.patch(f"/members/{member.id}", {"permissions": ["stock"]})
        socket.read_event()

        place_order(customer_client, (product, 1))

        [event] = socket.read_published_events()
        assert "cost_price" not in event["row"]

    def test_removal_closes_the_socket(self, socket, member, owner_client):
        owner_client.delete(f"/members/{member.id}")

        assert socket.read_close_code() == CLOSE_CODE_ACCESS_REVOKED

    def test_disabling_the_account_closes_the_socket(self, socket, member):
        set_account_enabled(account=member.account, is_enabled=False)

        assert socket.read_close_code() == CLOSE_CODE_ACCESS_REVOKED

    def test_sign_out_closes_the_socket(self, socket, member_client):
        member_client.post("/auth/logout")

        assert socket.read_close_code() == CLOSE_CODE_ACCESS_REVOKED

    def test_sign_out_on_another_device_keeps_the_socket_open(self, socket, member):
        create_member_client(member).post("/auth/logout")

        assert socket.read_published_events() == []


class TestPeriodicRecheck:
    """Writing through the ORM publishes nothing, as if the message had been lost."""

    @pytest.fixture(autouse=True)
    def shorten_recheck_interval(self, monkeypatch):
        monkeypatch.setattr(consumer, "ACCESS_RECHECK_INTERVAL_SECONDS", 0.05)

    def test_lost_permission_stops_its_events(self, socket, member, customer_client, product):
        Member.objects.filter(id=member.id).update(permissions=["catalog"])
        socket.read_event()

        place_order(customer_client, (product, 1))

        assert [event["type"] for event in socket.read_published_events()] == ["stock.changed"]

    def test_removal_closes_the_socket(self, socket, member):
        Member.objects.filter(id=member.id).update(active=False)

        assert socket.read_close_code() == CLOSE_CODE_ACCESS_REVOKED

    def test_disabled_account_closes_the_socket(self, socket, member):
        Account.objects.filter(id=member.account_id).update(is_active=False)

        assert socket.read_close_code() == CLOSE_CODE_ACCESS_REVOKED

    def test_revoked_token_closes_the_socket(self, socket, member):
        DeviceToken.objects.filter(account=member.account).delete()

        assert socket.read_close_code() == CLOSE_CODE_ACCESS_REVOKED
