from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from tendero.promotions.models import Promotion
from tendero.promotions.tests.requests import create_promotion
from tendero.testing.clients import create_customer_client, create_staff_client
from tendero.testing.factories import CustomerFactory
from tendero.testing.lists import count_queries, list_values
from tendero.testing.requests import get_field_error_codes, run_concurrently

pytestmark = pytest.mark.django_db


def get_audiences(client):
    return client.get("/promotions/audiences").json()


def set_push_token(customer, push_token):
    return create_customer_client(customer).patch("/storefront/me", {"push_token": push_token})


def test_promotion_is_queued_for_customers_with_a_push_token(owner_client):
    promotion = create_promotion(owner_client).json()

    assert (promotion["status"], promotion["recipients"], promotion["delivered"]) == ("queued", 3, 0)


def test_body_of_160_code_points_after_trimming_is_accepted(owner_client):
    body = "a" * 159 + "\U0001f600"

    assert create_promotion(owner_client, body=f" {body}\n").json()["body"] == body


def test_body_of_161_code_points_is_refused(owner_client):
    response = create_promotion(owner_client, body="a" * 160 + "\U0001f600")

    assert get_field_error_codes(response) == {"body": "max_length"}


def test_blank_body_is_refused(owner_client):
    assert get_field_error_codes(create_promotion(owner_client, body=" \n")) == {"body": "blank"}


def test_audience_without_recipients_is_refused(owner_client):
    response = create_promotion(owner_client, audience_city="Pasto")

    assert get_field_error_codes(response) == {"audience_city": "no_recipients"}


def test_cities_are_grouped_under_their_most_frequent_spelling(business, owner_client):
    CustomerFactory(business=business, city="Bogotá", push_token="token-4")

    cities = get_audiences(owner_client)["cities"]

    assert cities == [{"city": "Bogotá", "recipient_count": 3}, {"city": "Cali", "recipient_count": 1}]


def test_customer_without_a_city_counts_only_in_the_total(business, owner_client):
    CustomerFactory(business=business, push_token="token-4")

    audiences = get_audiences(owner_client)

    assert (audiences["recipient_count"], len(audiences["cities"])) == (4, 2)


@pytest.mark.parametrize("push_token", [None, ""])
def test_clearing_the_push_token_opts_out(owner_client, customers, push_token):
    set_push_token(customers[0], push_token)

    assert get_audiences(owner_client)["recipient_count"] == 2


def test_opting_out_covers_earlier_joins_from_the_same_device(business, owner_client):
    set_push_token(CustomerFactory(business=business, push_token="token-1"), None)

    assert get_audiences(owner_client)["recipient_count"] == 2


def test_opting_out_of_another_business_keeps_the_subscription(owner_client):
    set_push_token(CustomerFactory(push_token="token-1"), None)

    assert get_audiences(owner_client)["recipient_count"] == 3


def test_profile_edit_keeps_the_subscription(owner_client, customers):
    create_customer_client(customers[0]).patch("/storefront/me", {"full_name": "Ana"})

    assert get_audiences(owner_client)["recipient_count"] == 3


def test_second_promotion_within_10_minutes_gets_the_remaining_wait(time_machine, owner_client):
    time_machine.move_to(timezone.now(), tick=False)
    create_promotion(owner_client)
    time_machine.shift(timedelta(seconds=599.5))

    response = create_promotion(owner_client)

    assert (response.status_code, response.json()["code"], response["Retry-After"]) == (429, "throttled", "1")


def test_audiences_report_the_remaining_wait(time_machine, owner_client):
    time_machine.move_to(timezone.now(), tick=False)
    create_promotion(owner_client)

    time_machine.shift(timedelta(minutes=4))

    assert get_audiences(owner_client)["retry_after_seconds"] == 360


def test_member_can_send_again_after_10_minutes(time_machine, owner_client):
    create_promotion(owner_client)

    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert create_promotion(owner_client).status_code == 201


def test_limit_is_per_member(business, owner_client):
    create_promotion(owner_client)

    assert create_promotion(create_staff_client(business, "promotions")).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_limit_holds_under_concurrent_requests(time_machine, owner_client):
    time_machine.move_to(timezone.now(), tick=False)

    responses = run_concurrently(*[partial(create_promotion, owner_client)] * 6)

    outcomes = sorted((response.status_code, response.get("Retry-After")) for response in responses)
    assert outcomes == [(201, None)] + [(429, "600")] * 5
    assert Promotion.objects.count() == 1


def test_retry_with_one_idempotency_key_is_replayed_instead_of_throttled(owner_client):
    responses = [create_promotion(owner_client, headers={"Idempotency-Key": "promotion-key"}) for _ in range(2)]

    assert responses[1].json()["id"] == responses[0].json()["id"]


def test_history_is_newest_first(business, owner_client):
    for body in ("First", "Second", "Third"):
        create_promotion(create_staff_client(business, "promotions"), body=body)

    assert list_values(owner_client, "/promotions", "body") == ["Third", "Second", "First"]


@pytest.mark.parametrize("path", ["/promotions", "/promotions/audiences"])
def test_list_query_count_is_constant(business, owner_client, path):
    create_promotion(owner_client)
    expected_count = count_queries(owner_client, path)

    for city in ("Neiva", "Tunja"):
        CustomerFactory(business=business, city=city, push_token=city)
        create_promotion(create_staff_client(business, "promotions"))

    assert count_queries(owner_client, path) == expected_count
