import pytest

from tendero.accounts.services.sessions import create_token
from tendero.testing.factories import AccountFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_bearer_header_opens_the_socket(open_socket, owner_client):
    assert open_socket(owner_client.token).is_accepted


def test_query_token_opens_the_socket(open_socket, owner_client):
    assert open_socket(path=f"/live?token={owner_client.token}").is_accepted


@pytest.mark.parametrize("path", ["/live", "/live?token=", "/live?token=unknown", "/live?token=%00%ff"])
def test_missing_or_unknown_token_is_refused(open_socket, path):
    assert not open_socket(path=path).is_accepted


def test_customer_token_is_refused(open_socket, customer_client):
    assert not open_socket(customer_client.token).is_accepted


def test_account_without_a_membership_is_refused(open_socket):
    assert not open_socket(create_token(account=AccountFactory())).is_accepted


def test_another_path_is_refused(open_socket, owner_client):
    assert not open_socket(owner_client.token, path="/orders").is_accepted


def test_heartbeat_gets_a_pong(open_socket, owner_client):
    socket = open_socket(owner_client.token)

    socket.send_heartbeat()

    assert socket.read_event() == {"type": "pong"}


def test_request_without_an_upgrade_header_is_answered_with_426(owner_client):
    response = owner_client.get("/live")

    assert (response.status_code, response.json()["code"]) == (426, "upgrade_required")
