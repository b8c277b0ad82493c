from dataclasses import dataclass

from tests.support.accounts import UserClient, create_id, read_body
from tests.support.factories import create_circle
from tests.support.plan_requests import APPROVAL_RECORD, create_active_owner, submit_plan


@dataclass(frozen=True)
class MessageThread:
    owner: UserClient
    approver: UserClient
    plan: dict

    @property
    def path(self):
        return f"/plans/{self.plan['id']}/messages"

    async def send_message(self, sender, **fields):
        return await sender.post(self.path, json={"id": create_id(), "body": "Sample", **fields})


async def create_thread(users, ingest_records):
    """Return the empty thread of a plan that awaits a decision."""
    await ingest_records(APPROVAL_RECORD)
    approver = await users.create_user(is_approver=True)
    owner = await create_active_owner(users, approver)
    return MessageThread(owner, approver, read_body(await submit_plan(owner, area=create_circle())))
