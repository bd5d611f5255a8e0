from datetime import timedelta

import pytest
from django.utils import timezone

from tendero.testing.requests import get_status_and_code, run_concurrently, sign_in

pytestmark = pytest.mark.django_db


def fail_sign_ins(email, attempt_count):
    for _ in range(attempt_count):
        assert sign_in(email, "wrong").status_code == 401


@pytest.mark.django_db(transaction=True)
def test_ten_failures_are_committed_and_block_the_right_password(account):
    fail_sign_ins(account.email, 10)

    assert get_status_and_code(sign_in(account.email)) == (429, "throttled")


def test_nine_failures_do_not_block_the_account(account):
    fail_sign_ins(account.email, 9)

    assert sign_in(account.email).status_code == 200


def test_account_limit_ignores_the_email_case_and_the_address(account):
    fail_sign_ins(account.email.upper(), 10)

    assert sign_in(account.email, client_address="127.0.0.2").status_code == 429


def test_unknown_email_is_limited_like_a_known_one():
    fail_sign_ins("unknown@example.com", 10)

    assert sign_in("unknown@example.com").status_code == 429


def test_successful_sign_ins_are_not_counted(account):
    assert {sign_in(account.email).status_code for _ in range(11)} == {200}


def test_limit_ends_after_five_minutes(account, time_machine):
    fail_sign_ins(account.email, 10)

    time_machine.move_to(timezone.now() + timedelta(minutes=5))

    assert sign_in(account.email).status_code == 200


@pytest.mark.parametrize(("client_address", "expected_status"), [("127.0.0.1", 429), ("127.0.0.2", 200)])
def test_fifty_failures_block_only_their_address(account, client_address, expected_status):
    for index in range(5):
        fail_sign_ins(f"unknown{index}@example.com", 10)

    assert sign_in(account.email, client_address=client_address).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_failures_do_not_exceed_the_limit(account):
    status_codes = run_concurrently(*[lambda: sign_in(account.email, "wrong").status_code] * 14)

    assert sorted(status_codes) == [401] * 10 + [429] * 4
