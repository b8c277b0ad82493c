from sqlmodel import SQLModel


async def dump_database(database):
    async with database.create_session() as session:
        return str(
            [
                (await session.exec(table.select())).all()
                for table in SQLModel.metadata.sorted_tables
            ]
        )
