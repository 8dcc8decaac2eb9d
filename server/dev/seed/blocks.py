from dev.seed.people import PASSWORD
from dev.seed.timeline import UserIds
from veranda.auth.passwords import hash_password
from veranda.auth.service import create_user
from veranda.privacy.blocking import block_user


def seed_blocks(user_ids: UserIds) -> None:
    user = create_user("rex.deals", "Rex", "rex.deals@example.org", hash_password(PASSWORD))
    block_user(user_ids["sam"], user.id)
