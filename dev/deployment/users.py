import secrets

from clearway.auth.sessions import create_session_token
from dev.deployment.deployment import Deployment
from dev.server.seed.seeder import Seeder
from dev.server.seed.users import UserKind, seed_user


async def create_user_token(deployment: Deployment, kind: UserKind) -> str:
    """Create a user with sample records of their own, and return a session token."""
    context = deployment.context
    async with context.database.create_session() as session:
        seeder = Seeder(session, context, subaddress=secrets.token_hex(4))
        user = await seed_user(seeder, kind)
        token = create_session_token(
            session, user=user, signing_secret=context.settings.signing_secret, now=seeder.now
        )
        await session.commit()
    return token
