import subprocess
import sys

from tests.support.processes import wait_until


def test_admin_command_deletes_a_user_through_the_worker(
    create_live_user, production_environment, celery_worker
):
    user, friend = create_live_user(), create_live_user()
    user.open_dm_with_new_friend(friend)
    command = [sys.executable, "-m", "flask", "--app=veranda.wsgi", "admin", "delete-user"]

    subprocess.run([*command, user.username, "--yes"], env=production_environment, check=True)

    assert wait_until(lambda: not user.socket.connected)
    assert wait_until(lambda: friend.events["friendship.delete"])
