from datetime import timedelta

from dev.seed.timeline import SeedMessage, UserIds, rewind_clock, send_messages
from veranda.conversations.groups import create_group, rename_group


def seed_groups(user_ids: UserIds) -> None:
    send_messages(
        user_ids,
        create_named_group(user_ids, "Family", owner="sam", members=["elena", "kenji"]),
        timedelta(days=1, hours=5),
        [
            SeedMessage("elena", "Grandma's birthday is on the 23rd. Who is getting the cake?"),
            SeedMessage("kenji", "I did it last year"),
            SeedMessage("elena", "You ~~baked~~ bought it last year", reactions={"😂": ["sam"]}),
            SeedMessage("sam", "I'll do it. Lemon again?"),
        ],
    )
    send_messages(
        user_ids,
        create_named_group(
            user_ids, "Friday dinner", owner="theo", members=["sam", "priya", "maya"]
        ),
        timedelta(minutes=25),
        [
            SeedMessage("sam", "My place this week, from seven"),
            SeedMessage("priya", f"<@{user_ids['sam']}> is it the dumplings? Please say yes"),
            SeedMessage("maya", "I'll be a bit late, save me some", reply_to_index=0),
            SeedMessage("theo", "I can bring dessert", reactions={"😍": ["priya", "maya"]}),
        ],
    )


def create_named_group(user_ids: UserIds, name: str, *, owner: str, members: list[str]) -> str:
    with rewind_clock(timedelta(days=20)):
        group = create_group(user_ids[owner], [user_ids[member] for member in members])
        return rename_group(user_ids[owner], group.id, name).id
