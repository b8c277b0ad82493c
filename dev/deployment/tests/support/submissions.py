"""Submissions that can be sent again with the same plan id, as the app's retries are."""

import asyncio
import json
from dataclasses import dataclass

from dev.deployment.tests.support.airspace import create_flight
from dev.deployment.tests.support.database import clear_outbox
from dev.deployment.users import create_user_token
from dev.server.seed.users import UserKind
from tests.support.accounts import create_id, read_body


@dataclass(frozen=True)
class Submission:
    plan_id: str
    token: str
    body: dict


async def prepare_submission(deployment, server):
    """Each submission has its own operator, so none waits for another's operator lock."""
    token = await create_user_token(deployment, UserKind.OPERATOR)
    # Drops the operator's activation email.
    await clear_outbox(deployment)
    async with server.create_client(token) as client:
        pilot = read_body(await client.get("/account"))["pilot"]
        [drone] = read_body(await client.get("/drones"))["items"]
    body = create_flight() | {"purpose": "Survey", "pilotId": pilot["id"], "droneId": drone["id"]}
    return Submission(create_id(), token, body)


async def prepare_submissions(deployment, server, count):
    return [await prepare_submission(deployment, server) for _ in range(count)]


def send_submissions(server, submissions):
    """Send concurrently, and return a future of each one's response or transport error."""
    requests = (_send_submission(server, submission) for submission in submissions)
    return asyncio.gather(*requests, return_exceptions=True)


async def _send_submission(server, submission):
    async with server.create_client(submission.token) as client:
        return await client.post(f"/plans/{submission.plan_id}/submit", json=submission.body)


async def create_approver(deployment, server):
    """Return the session token of an approver who receives pushes."""
    token = await create_user_token(deployment, UserKind.APPROVER)
    await register_push_token(server, token)
    return token


async def register_push_token(server, token):
    async with server.create_client(token) as client:
        body = {"token": create_id(), "platform": "android"}
        (await client.put("/account/push-token", json=body)).raise_for_status()


def list_pushed_target_ids(push_relay):
    """Omit duplicates, because delivery is at least once."""
    bodies = (json.loads(push["data"]["body"]) for push in push_relay.notifications)
    return sorted({body["targetId"] for body in bodies})


def get_error(response):
    return response.status_code, response.json().get("code")
