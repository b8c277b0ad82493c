from tests.support.accounts import read_body
from tests.support.factories import create_record


def create_records(count, prefix="A", **fields):
    return [create_record(f"{prefix}{index:03}", **fields) for index in range(count)]


async def fetch_report(approver):
    [report] = read_body(await approver.get("/feeds"))["items"]
    return report


async def fetch_hold_id(approver):
    return (await fetch_report(approver))["heldRemovals"]["id"]


async def confirm_removals(approver, hold_id):
    return await approver.post("/feeds/main/confirm-removals", json={"holdId": hold_id})
