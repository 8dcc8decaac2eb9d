from datetime import timedelta

from dev.seed.pictures import save_picture
from dev.seed.portraits import PORTRAITS_BY_USERNAME, draw_portrait
from dev.seed.timeline import UserIds, rewind_clock
from veranda.auth.passwords import hash_password
from veranda.auth.service import create_user
from veranda.friends.service import accept_friend_request, send_friend_request
from veranda.users.service import get_user

PASSWORD = "veranda-demo"

# Display name, username and about text.
PEOPLE = [
    ("Sam", "sam.hikes", "Weekend hiker, weekday cook."),
    ("Maya", "maya", "Sunrise chaser. Will trade trail snacks for good podcast tips."),
    ("Theo", "theo", "Bakes more bread than one household can eat."),
    ("Jonas", "jonas.k", "Bikes, maps and terrible puns."),
    ("Noor", "noor", "Nurse. Night owl by profession."),
    ("Priya", "priya", "I fix computers and overwater plants."),
    ("Kenji", "kenji", "Will teach you any board game in ten minutes."),
    ("Elena", "elena_r", "Teaches class 7B."),
    ("Oscar", "oscar", "Film cameras only."),
    ("Amara", "amara", "Training for my first marathon."),
    ("Lucía", "lucia", "Choir on Tuesdays, climbing on Sundays."),
    ("Wen", "wen", "Tea, birds and long train rides."),
]
FRIENDS = {
    "sam": ["maya", "theo", "jonas", "noor", "priya", "kenji", "elena", "wen"],
    "maya": ["theo", "noor", "priya", "amara"],
    "theo": ["priya", "kenji", "oscar"],
}
PENDING_REQUESTS = [("oscar", "sam"), ("amara", "sam"), ("sam", "lucía")]


def seed_people() -> UserIds:
    password_hash = hash_password(PASSWORD)
    user_ids = {}
    with rewind_clock(timedelta(days=90)):
        for display_name, username, about in PEOPLE:
            user = create_user(username, display_name, f"{username}@example.org", password_hash)
            user.about = about
            if portrait := PORTRAITS_BY_USERNAME.get(username):
                user.avatar_token = save_picture(draw_portrait(portrait))
            user_ids[display_name.lower()] = user.id
    return user_ids


def seed_friendships(user_ids: UserIds) -> None:
    def request_friendship(requester: str, addressee: str) -> str:
        return send_friend_request(user_ids[requester], get_user(user_ids[addressee]).username).id

    with rewind_clock(timedelta(days=60)):
        for requester, addressees in FRIENDS.items():
            for addressee in addressees:
                accept_friend_request(user_ids[addressee], request_friendship(requester, addressee))
    with rewind_clock(timedelta(hours=3)):
        for requester, addressee in PENDING_REQUESTS:
            request_friendship(requester, addressee)
