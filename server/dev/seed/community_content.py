"""The sample communities. In a message, `{name}` mentions a person, a role or a channel."""

from dataclasses import dataclass, field
from datetime import timedelta

from dev.seed.timeline import SeedMessage
from veranda.channels.models import ChannelKind
from veranda.roles.models import RoleColor
from veranda.roles.permissions import Permission


@dataclass(frozen=True)
class SeedRole:
    name: str
    color: RoleColor
    members: list[str]
    permissions: set[Permission] = field(default_factory=set)


@dataclass(frozen=True)
class SeedChannel:
    name: str
    category: str = "Text channels"
    kind: ChannelKind = ChannelKind.TEXT
    topic: str = ""
    slow_mode_seconds: int = 0
    # Denied to @everyone and allowed to the community's highest role.
    restricted_permission: Permission | None = None
    messages: list[SeedMessage] = field(default_factory=list)
    last_message_age: timedelta = timedelta(days=1)
    is_read_by_sam: bool = True


@dataclass(frozen=True)
class SeedCommunity:
    name: str
    owner: str
    members: list[str]
    generated_member_count: int
    # Highest first.
    roles: list[SeedRole]
    channels: list[SeedChannel]
    has_icon: bool = False


MODERATION = {Permission.MANAGE_MESSAGES, Permission.TIMEOUT, Permission.KICK, Permission.BAN}

RIDGE_TRAIL_CLUB = SeedCommunity(
    "Ridge Trail Club",
    owner="sam",
    members=["maya", "theo", "jonas", "noor", "priya", "kenji", "elena", "amara", "lucía"],
    generated_member_count=114,
    roles=[
        SeedRole("Guides", RoleColor.GREEN, ["maya", "noor"], MODERATION),
        SeedRole("Trip leaders", RoleColor.PURPLE, ["priya"], {Permission.MANAGE_CHANNELS}),
        SeedRole("Drivers", RoleColor.ORANGE, ["jonas", "priya"]),
    ],
    channels=[
        SeedChannel(
            "announcements",
            category="Start here",
            topic="Club news. Only guides post here.",
            restricted_permission=Permission.SEND_MESSAGES,
            last_message_age=timedelta(days=3),
            messages=[
                SeedMessage(
                    "maya",
                    "**Welcome to the club!** Three rules:\n1. Nobody walks back alone\n"
                    "2. Carry out what you carry in\n3. Be kind, on the trail and in here",
                    reactions={"💚": ["sam", "theo", "priya", "jonas", "amara"]},
                ),
                SeedMessage("noor", "{everyone} the spring dates are up in {trip-planning}"),
            ],
        ),
        SeedChannel(
            "general",
            topic="Trail talk, plans and everything else.",
            last_message_age=timedelta(minutes=5),
            is_read_by_sam=False,
            messages=[
                SeedMessage("jonas", "Is the footbridge at Miller's Creek open again?"),
                SeedMessage("noor", "Since Tuesday. The far bank is still very muddy"),
                SeedMessage(
                    "maya",
                    "Worth the 4 am alarm.",
                    attachment_names=["north-ridge.jpg"],
                    reactions={
                        "😍": ["sam", "theo", "jonas", "noor", "priya", "elena", "amara"],
                        "🔥": ["kenji", "jonas", "lucía"],
                    },
                ),
                SeedMessage("theo", "Which trailhead did you start from?", reply_to_index=2),
                SeedMessage("theo", "Thinking of going **this Saturday**"),
                SeedMessage("sam", "Count me in, if someone has the route"),
                SeedMessage(
                    "priya",
                    "{sam} here's the route for the group",
                    attachment_names=["north-ridge-loop.pdf"],
                ),
            ],
        ),
        SeedChannel(
            "trip-planning",
            topic="Dates, routes and who is driving.",
            last_message_age=timedelta(minutes=25),
            is_read_by_sam=False,
            messages=[
                SeedMessage("priya", "**North ridge loop**, Saturday\n14 km, 820 m of climbing"),
                SeedMessage("maya", "{Drivers} how many seats do we have?"),
                SeedMessage("jonas", "Three, or four if nobody minds the dog"),
                SeedMessage("noor", "{sam} can you bring the first aid kit?"),
            ],
        ),
        SeedChannel(
            "photos",
            topic="Your best shots from the trail.",
            slow_mode_seconds=30,
            last_message_age=timedelta(hours=3),
            is_read_by_sam=False,
            messages=[
                SeedMessage(
                    "amara",
                    "From Sunday. I could not pick one",
                    attachment_names=["pass.jpg", "summit.jpg"],
                )
            ],
        ),
        SeedChannel(
            "moderators",
            topic="Guides only.",
            restricted_permission=Permission.VIEW_CHANNEL,
            messages=[
                SeedMessage("noor", "Two more gear adverts this week. Shall we add a rule?"),
                SeedMessage("sam", "Yes. Swaps between members are fine, shops are not"),
            ],
        ),
        SeedChannel("Campfire", "Voice channels", ChannelKind.VOICE),
        SeedChannel("Quiet room", "Voice channels", ChannelKind.VOICE),
    ],
)

BOARD_GAMES = SeedCommunity(
    "Board Games",
    owner="kenji",
    members=["sam", "theo", "priya", "wen"],
    generated_member_count=18,
    roles=[SeedRole("Hosts", RoleColor.YELLOW, ["kenji", "wen"], MODERATION)],
    channels=[
        SeedChannel(
            "general",
            topic="Thursdays from seven.",
            last_message_age=timedelta(hours=2),
            is_read_by_sam=False,
            messages=[
                SeedMessage("kenji", "Six of us on Thursday, so two tables"),
                SeedMessage("theo", "I'll bring focaccia", reactions={"🙌": ["kenji", "wen"]}),
                SeedMessage("wen", "Keep it away from the cards this time"),
            ],
        ),
        SeedChannel("rules-questions", topic="No question is too small.", slow_mode_seconds=30),
        SeedChannel("Game table", "Voice channels", ChannelKind.VOICE),
    ],
)

PHOTO_SOCIETY = SeedCommunity(
    "Photo Society",
    owner="oscar",
    members=["sam", "maya", "wen"],
    generated_member_count=43,
    has_icon=True,
    roles=[SeedRole("Curators", RoleColor.PINK, ["oscar"], MODERATION)],
    channels=[
        SeedChannel(
            "general",
            last_message_age=timedelta(days=2),
            messages=[
                SeedMessage("oscar", "This month's theme is *reflections*"),
                SeedMessage("maya", "Finally, a use for all this rain"),
            ],
        ),
        SeedChannel("Darkroom", "Voice channels", ChannelKind.VOICE),
    ],
)

CLASS_PARENTS = SeedCommunity(
    "7B Parents",
    owner="elena",
    members=["sam", "noor", "amara"],
    generated_member_count=24,
    roles=[SeedRole("Teachers", RoleColor.TEAL, ["elena"], MODERATION)],
    channels=[
        SeedChannel(
            "notices",
            topic="From the school.",
            restricted_permission=Permission.SEND_MESSAGES,
            last_message_age=timedelta(hours=5),
            is_read_by_sam=False,
            messages=[
                SeedMessage("elena", "{everyone} the museum trip forms are due on **Friday**"),
                SeedMessage("elena", "Packed lunch, no glass bottles. Questions in {general}"),
            ],
        ),
        SeedChannel("general", messages=[SeedMessage("amara", "Has anyone seen a green coat?")]),
        SeedChannel("Parents' evening", "Voice channels", ChannelKind.VOICE),
    ],
)

COMMUNITIES = [RIDGE_TRAIL_CLUB, BOARD_GAMES, PHOTO_SOCIETY, CLASS_PARENTS]
