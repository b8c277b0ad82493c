import asyncio
from collections import Counter
from datetime import timedelta

import jwt
import pytest
from sqlmodel import select

from clearway.accounts.cleanup import delete_expired_records
from clearway.auth.client_address import normalize_client_address
from clearway.auth.models import SignInCodeRow
from clearway.context import get_app_context
from clearway.database import count_rows
from tests.support.responses import list_field_errors

EMAIL = "pilot@example.org"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


@pytest.fixture
def send_wrong_codes(client, mail_sender):
    async def send_wrong_codes(attempt_count):
        await request_code(client)
        wrong_code = f"{(int(mail_sender.get_latest_code()) + 1) % 10**6:06}"
        return await count_statuses(verify_code(client, wrong_code) for _ in range(attempt_count))

    return send_wrong_codes


async def test_code_signs_in_regardless_of_email_case_and_spaces(client, mail_sender):
    await request_code(client, " Pilot@Example.ORG ")
    token = (await verify_code(client, mail_sender.get_latest_code())).json()["token"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["user"]["email"] == EMAIL


async def test_code_mail_uses_requested_language(client, mail_sender):
    await request_code(client, language="de")

    assert mail_sender.mails[0].subject == "Ihr Anmeldecode für Clearway"


@pytest.mark.parametrize(
    "email", ["pilot", "a@example.org\r\nBcc: b@example.org", "=?utf-8?q?a?=@example.org"]
)
async def test_malformed_email_is_rejected(client, email):
    assert list_field_errors(await request_code(client, email)) == [("email", "invalidEmail")]


@pytest.mark.parametrize(("age_s", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_ten_minutes(client, mail_sender, clock, age_s, expected_status):
    await request_code(client)
    clock.advance_time(timedelta(seconds=age_s))

    assert (await verify_code(client, mail_sender.get_latest_code())).status_code == expected_status


async def test_repeated_request_keeps_first_code_valid(client, mail_sender):
    await request_code(client)
    first_code = mail_sender.get_latest_code()

    await request_code(client)

    assert mail_sender.get_latest_code() == first_code
    assert (await verify_code(client, first_code)).status_code == 200


async def test_request_does_not_renew_used_code(client, mail_sender):
    await request_code(client)
    used_code = mail_sender.get_latest_code()
    await verify_code(client, used_code)

    await request_code(client)

    assert (await verify_code(client, used_code)).status_code == 401


async def test_request_does_not_renew_expired_code(client, mail_sender, clock):
    await request_code(client)
    expired_code = mail_sender.get_latest_code()
    clock.advance_time(timedelta(minutes=10))

    await request_code(client)

    assert (await verify_code(client, expired_code)).status_code == 401


async def test_concurrent_requests_redeem_code_once(client, mail_sender):
    await request_code(client)
    code = mail_sender.get_latest_code()

    assert await count_statuses(verify_code(client, code) for _ in range(6)) == {200: 1, 401: 5}


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401), (20, 401)])
async def test_attempt_limit_holds_under_concurrency(
    client, mail_sender, send_wrong_codes, attempt_count, expected_status
):
    await send_wrong_codes(attempt_count)

    assert (await verify_code(client, mail_sender.get_latest_code())).status_code == expected_status


async def test_repeated_request_does_not_reset_attempt_count(client, mail_sender, send_wrong_codes):
    await send_wrong_codes(4)
    await send_wrong_codes(1)

    assert (await verify_code(client, mail_sender.get_latest_code())).status_code == 401


async def test_daily_failure_limit_holds_under_concurrency(clock, send_wrong_codes):
    await send_wrong_codes(5)
    await send_wrong_codes(3)
    clock.advance_time(timedelta(minutes=10))

    assert await send_wrong_codes(8) == {401: 2, 429: 6}


async def test_code_is_stored_as_argon2_hash(client, database):
    await request_code(client)

    async with database.create_session() as session:
        assert (await session.scalar(select(SignInCodeRow.code_hash))).startswith("$argon2id$")


async def test_send_limit_holds_under_concurrency(client):
    assert await count_statuses(request_code(client) for _ in range(12)) == {204: 5, 429: 7}


async def test_address_limit_holds_under_concurrency(client):
    requests = (request_code(client, f"pilot{index}@example.org") for index in range(12))

    assert await count_statuses(requests) == {204: 8, 429: 4}


async def test_retry_after_is_remaining_window(client, clock):
    await count_statuses(request_code(client) for _ in range(5))
    clock.advance_time(timedelta(minutes=45))

    assert (await request_code(client)).headers["Retry-After"] == "900"


async def test_mail_failure_does_not_count_as_send(client, mail_sender):
    mail_sender.is_available = False
    statuses = await count_statuses(request_code(client) for _ in range(5))
    mail_sender.is_available = True

    assert statuses == {503: 5}
    assert (await request_code(client)).status_code == 204


@pytest.mark.parametrize(("age_min", "expected_count"), [(59, 1), (60, 0)])
async def test_cleanup_deletes_code_after_limit_window(
    app, client, database, clock, age_min, expected_count
):
    await request_code(client)
    clock.advance_time(timedelta(minutes=age_min))

    await delete_expired_records(get_app_context(app))

    async with database.create_session() as session:
        assert await count_rows(session, select(SignInCodeRow)) == expected_count


async def test_sign_out_ends_only_its_session(users):
    first_device = await users.create_user(EMAIL)
    second_device = await users.create_user(EMAIL)

    await first_device.delete("/auth/session")

    assert (await first_device.get("/account")).json()["code"] == "unauthenticated"
    assert (await second_device.get("/account")).status_code == 200


async def test_unused_session_expires_after_90_days(users, clock):
    user = await users.create_user()
    clock.advance_time(timedelta(days=90))

    assert (await user.get("/account")).status_code == 401


async def test_reading_the_account_renews_the_session(users, clock):
    user = await users.create_user()
    clock.advance_time(timedelta(days=89))

    await user.get_account()

    clock.advance_time(timedelta(days=89))
    assert (await user.get("/sites")).status_code == 200


async def test_renewal_omits_the_other_sessions_of_the_user(users, clock):
    first_device = await users.create_user(EMAIL)
    second_device = await users.create_user(EMAIL)
    clock.advance_time(timedelta(days=89))

    await first_device.get_account()

    clock.advance_time(timedelta(days=1))
    assert (await second_device.get("/sites")).status_code == 401


async def test_token_with_other_signature_is_rejected(users):
    user = await users.create_user()
    claims = jwt.decode(
        user.headers["Authorization"].split()[1], options={"verify_signature": False}
    )
    user.headers["Authorization"] = f"Bearer {jwt.encode(claims, 'x' * 32)}"

    assert (await user.get("/account")).status_code == 401


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1", "2001:db8::/64"),
    ],
)
def test_client_address_identifies_subscriber(host, expected):
    assert normalize_client_address(host) == expected
