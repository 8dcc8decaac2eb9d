from datetime import timedelta

from dev.seed.calls import CALLS_BY_PARTNER, post_call
from dev.seed.timeline import SeedMessage, UserIds, rewind_clock, send_messages
from veranda.conversations.service import open_dm

# Sam's partner, the age of the last message, and the messages. Oldest first.
EXCHANGES = [
    (
        "theo",
        timedelta(days=8),
        [
            SeedMessage("sam", "How do you get the crust that dark?"),
            SeedMessage(
                "theo",
                "Three things:\n1. Preheat the pot for **45 minutes**\n"
                "2. Lid on for 20, off for 25\n3. Don't cut it while it's warm",
                reactions={"🙏": ["sam"]},
            ),
            SeedMessage("sam", "Number 3 is not going to happen"),
            SeedMessage("theo", "It never does"),
        ],
    ),
    (
        "kenji",
        timedelta(days=4),
        [
            SeedMessage("kenji", "The expansion arrived. It has *so many* tiny wooden birds"),
            SeedMessage("sam", "Are you around on Thursday?"),
            SeedMessage("kenji", "After seven, yes. Bring the good dice"),
        ],
    ),
    (
        "priya",
        timedelta(days=2),
        [
            SeedMessage("sam", "My laptop says the disk is full and I have no idea why"),
            SeedMessage(
                "priya", "Run this and tell me what's last:\n```\ndu -sh ~/* | sort -h\n```"
            ),
            SeedMessage("sam", "`Downloads`, 212 GB", reactions={"😂": ["priya"]}),
            SeedMessage("priya", "I think we have a suspect"),
            SeedMessage("sam", "Thanks, that fixed it!"),
        ],
    ),
    (
        "maya",
        timedelta(days=1, hours=2),
        [
            SeedMessage("maya", "Are we still on for the long weekend?"),
            SeedMessage("sam", "Yes! I got Friday off"),
            SeedMessage("sam", "Somewhere with a lake this time?", reactions={"❤️": ["maya"]}),
            SeedMessage("maya", "Leave it with me"),
            SeedMessage("sam", "Last year's will be hard to beat", attachment_names=["ridge.mp4"]),
            SeedMessage("sam", "", attachment_names=["Trail map.pdf"]),
        ],
    ),
    (
        "noor",
        timedelta(days=1),
        [
            SeedMessage("noor", "Just finished my last night shift of the week"),
            SeedMessage("sam", "Go to sleep! Coffee when you're human again?"),
            SeedMessage("noor", "Sunday, the place by the bridge ☕"),
            SeedMessage("noor", "", attachment_names=["voice-message.m4a"]),
        ],
    ),
    (
        "jonas",
        timedelta(minutes=50),
        [
            SeedMessage("jonas", "Do you still have my bike pump?"),
            SeedMessage("sam", "It's by the door, I keep forgetting it"),
            SeedMessage("jonas", "No pressure"),
            SeedMessage("sam", "🙄"),
        ],
    ),
    (
        "maya",
        timedelta(minutes=4),
        [
            SeedMessage("maya", "Call me when you can, I have news"),
            SeedMessage("sam", "Sorry, I was on the train! What's up?", reply_to_index=0),
            SeedMessage(
                "maya",
                "Right on the water, and only two hours from here",
                attachment_names=["lake.jpg", "sunrise.jpg", "shore.jpg"],
            ),
            SeedMessage("maya", "Found the perfect campsite 🏕️"),
        ],
    ),
]


def seed_direct_messages(user_ids: UserIds) -> None:
    remaining_calls = dict(CALLS_BY_PARTNER)
    for partner, age, messages in EXCHANGES:
        with rewind_clock(timedelta(days=30)):
            conversation = open_dm(user_ids["sam"], user_ids[partner])
        send_messages(user_ids, conversation.id, age, messages)
        if call := remaining_calls.pop(partner, None):
            post_call(user_ids, conversation.id, age, call)
