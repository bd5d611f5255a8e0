from datetime import timedelta
from threading import Event
from unittest.mock import Mock, call

import pytest
from celery import Celery
from django.utils import timezone

from tendero.promotions.models import Promotion
from tendero.promotions.tasks import recover_promotions, send_promotion
from tendero.promotions.tests.gateway import build_reply
from tendero.promotions.tests.requests import create_promotion
from tendero.testing.factories import CustomerFactory
from tendero.testing.requests import run_concurrently
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


@pytest.fixture
def send_task(monkeypatch):
    mock = Mock()
    monkeypatch.setattr(Celery, "send_task", mock)
    return mock


def run_send_task():
    promotion = Promotion.objects.get()
    run_task(send_promotion, promotion.business_id, promotion.id)


def get_promotion(client):
    return client.get("/promotions").json()["results"][0]


def deliver_promotion(client, **fields):
    create_promotion(client, **fields)
    run_send_task()
    return get_promotion(client)


def get_outcome(promotion):
    return promotion["status"], promotion["failure_reason"]


def test_gateway_receives_the_secret_tokens_and_body(gateway, owner_client):
    deliver_promotion(owner_client, body="¡Café gratis! 😀")

    [request] = gateway.requests
    assert request.authorization == "Bearer gateway-secret"
    assert (request.tokens, request.body) == (["token-1", "token-2", "token-3"], "¡Café gratis! 😀")


def test_sent_promotion_has_the_gateway_counts(gateway, owner_client):
    gateway.replies.append(lambda: build_reply(2, 1))

    promotion = deliver_promotion(owner_client)

    assert (promotion["status"], promotion["recipients"], promotion["delivered"]) == ("sent", 2, 1)


def test_tokens_are_sent_in_batches_of_500(gateway, business, owner_client):
    for index in range(499):
        CustomerFactory(business=business, push_token=f"device-{index}")

    promotion = deliver_promotion(owner_client)

    assert [len(request.tokens) for request in gateway.requests] == [500, 2]
    assert len(set(gateway.received_tokens)) == promotion["recipients"] == promotion["delivered"] == 502


def test_city_promotion_reaches_every_spelling_of_the_city(gateway, owner_client):
    deliver_promotion(owner_client, audience_city="bogotá")

    assert gateway.received_tokens == ["token-1", "token-2"]


def test_token_shared_by_two_customers_is_sent_once(gateway, business, owner_client):
    CustomerFactory(business=business, push_token="token-1")

    deliver_promotion(owner_client)

    assert gateway.received_tokens == ["token-1", "token-2", "token-3"]


def test_customers_of_another_business_receive_nothing(gateway, owner_client):
    CustomerFactory(push_token="token-4")

    deliver_promotion(owner_client)

    assert gateway.received_tokens == ["token-1", "token-2", "token-3"]


def test_promotion_fails_without_a_gateway(owner_client):
    assert get_outcome(deliver_promotion(owner_client)) == ("failed", "gateway_not_configured")


@pytest.mark.parametrize("status_code", [302, 401, 503])
def test_refusal_fails_the_promotion(gateway, owner_client, status_code):
    gateway.replies.append(lambda: (status_code, '{"recipients": 3, "delivered": 3}'))

    assert get_outcome(deliver_promotion(owner_client)) == ("failed", "gateway_refused")


def test_timeout_fails_the_promotion(settings, gateway, owner_client):
    settings.PUSH_GATEWAY_TIMEOUT_SECONDS = 0.05
    task_finished = Event()

    def reply_late():
        return None if task_finished.wait(timeout=3) else build_reply(3, 3)

    gateway.replies.append(reply_late)

    promotion = deliver_promotion(owner_client)
    task_finished.set()

    assert get_outcome(promotion) == ("failed", "gateway_unreachable")


def test_closed_connection_fails_the_promotion(gateway, owner_client):
    gateway.replies.append(lambda: None)

    assert get_outcome(deliver_promotion(owner_client)) == ("failed", "gateway_unreachable")


@pytest.mark.parametrize(
    "reply",
    [
        (200, ""),
        (200, "<html>OK</html>"),
        (200, "[3, 3]"),
        (200, '{"recipients": 3}'),
        build_reply("3", "3"),
        build_reply(3, True),
        build_reply(3, -1),
        build_reply(2, 3),
        build_reply(4, 4),
    ],
    ids=lambda reply: reply[1],
)
def test_malformed_reply_fails_the_promotion(gateway, owner_client, reply):
    gateway.replies.append(lambda: reply)

    assert get_outcome(deliver_promotion(owner_client)) == ("failed", "gateway_malformed_reply")


def test_failure_stops_the_promotion_and_keeps_its_counts(monkeypatch, gateway, owner_client):
    monkeypatch.setattr("tendero.promotions.services.BATCH_SIZE", 1)
    gateway.replies.extend([lambda: build_reply(1, 1), lambda: (503, "")])

    promotion = deliver_promotion(owner_client)

    assert (promotion["status"], promotion["recipients"], promotion["delivered"]) == ("failed", 3, 1)


def test_task_run_twice_sends_each_token_once(gateway, owner_client):
    deliver_promotion(owner_client)

    run_send_task()

    assert gateway.received_tokens == ["token-1", "token-2", "token-3"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_send_each_token_once(gateway, owner_client):
    create_promotion(owner_client)

    run_concurrently(*[run_send_task] * 4)

    assert gateway.received_tokens == ["token-1", "token-2", "token-3"]


def test_failed_promotion_is_not_sent_again(gateway, owner_client):
    gateway.replies.append(lambda: (503, ""))
    deliver_promotion(owner_client)

    run_send_task()

    assert len(gateway.requests) == 1


def test_new_promotion_is_enqueued(django_capture_on_commit_callbacks, send_task, business, owner_client):
    with django_capture_on_commit_callbacks(execute=True):
        promotion_id = create_promotion(owner_client).json()["id"]

    assert send_task.call_args_list == [call(send_promotion.name, args=[str(business.id), promotion_id])]


def test_recovery_enqueues_an_unclaimed_promotion(
    django_capture_on_commit_callbacks, send_task, business, owner_client
):
    promotion_id = create_promotion(owner_client).json()["id"]

    with django_capture_on_commit_callbacks(execute=True):
        run_task(recover_promotions)

    assert send_task.call_args_list == [call(send_promotion.name, args=[str(business.id), promotion_id])]


@pytest.mark.parametrize(
    ("claim_age_seconds", "expected_outcome"), [(40, ("queued", None)), (61, ("failed", "interrupted"))]
)
def test_recovery_fails_only_a_stale_claim(owner_client, claim_age_seconds, expected_outcome):
    create_promotion(owner_client)
    Promotion.objects.update(claimed_at=timezone.now() - timedelta(seconds=claim_age_seconds))

    run_task(recover_promotions)

    assert get_outcome(get_promotion(owner_client)) == expected_outcome


def test_recovery_ignores_a_sent_promotion(time_machine, gateway, owner_client):
    deliver_promotion(owner_client)
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    run_task(recover_promotions)

    assert get_outcome(get_promotion(owner_client)) == ("sent", None)


def test_each_batch_renews_the_claim(time_machine, gateway, owner_client):
    reply_time = timezone.now() + timedelta(seconds=30)

    def reply_after_30_seconds():
        time_machine.move_to(reply_time)
        return build_reply(3, 3)

    time_machine.move_to(timezone.now(), tick=False)
    gateway.replies.append(reply_after_30_seconds)

    deliver_promotion(owner_client)

    assert Promotion.objects.get().claimed_at == reply_time
