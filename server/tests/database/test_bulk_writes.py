from uuid import uuid4

import pytest

from clearway.auth.models import UserRow
from clearway.database.bulk_writes import flush_rows, insert_rows
from clearway.translations import Language
from tests.support.clock import NOW


def build_user(email=None):
    return UserRow(email=email or f"{uuid4()}@example.org", language=Language.EN, created_at=NOW)


@pytest.mark.parametrize("email", ["null", '{"a": [1]}', "back\\slash 'é' 🚁\n", "100%s :name"])
async def test_inserted_values_are_unchanged(database, email):
    values = build_user(email).model_dump()

    async with database.create_session() as session:
        await insert_rows(session, UserRow, [values])

        assert (await session.get_one(UserRow, values["id"])).model_dump() == values


async def test_flush_writes_different_columns_of_each_row(database):
    first, second = build_user(), build_user()
    async with database.create_session() as session:
        session.add_all([first, second])
        await session.flush()
        first.language = Language.FR
        second.is_approver = True

        await flush_rows(session, [first, second])

        await session.refresh(first)
        await session.refresh(second)
        assert (first.language, first.is_approver) == (Language.FR, False)
        assert (second.language, second.is_approver) == (Language.EN, True)
