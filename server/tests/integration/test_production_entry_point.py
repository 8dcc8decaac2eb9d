from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from tests.support.compose import SERVER_DIRECTORY
from tests.support.processes import wait_until


def test_start_without_a_secret_key_is_refused(stack):
    result = stack.run_command("veranda.wsgi", SECRET_KEY="")

    assert result.returncode == 1
    assert b"SECRET_KEY" in result.stderr


def test_concurrent_migrations_both_succeed(stack):
    with stack.connect_to_database(autocommit=True) as connection:
        connection.execute("CREATE DATABASE unmigrated")
    database_url = stack.environment["DATABASE_URL"].removesuffix("postgres") + "unmigrated"

    def migrate(_index):
        return stack.run_command("flask", "db", "upgrade", DATABASE_URL=database_url).returncode

    with ThreadPoolExecutor() as executor, stack.connect_to_database(dbname="unmigrated") as holder:
        # Holding the lock until both wait for it makes them start at the same moment.
        holder.execute("SELECT pg_advisory_xact_lock(hashtext('veranda.migrations'))")
        return_codes = executor.map(migrate, range(2))
        wait_until(lambda: len(stack.query("SELECT pid FROM pg_locks WHERE NOT granted")) == 2)

    assert list(return_codes) == [0, 0]


def test_scheduled_task_reaches_sockets_through_redis(stack, create_live_user):
    # The event then passes between two processes that one master forked.
    stack.servers[1].kill()
    observer, vanished_user = create_live_user(), create_live_user()
    observer.open_dm_with_new_friend(vanished_user)

    with stack.connect_to_database() as connection:
        connection.execute(
            "UPDATE connections SET socket_id = %s, expires_at = now() WHERE user_id = %s",
            ["socket-of-a-dead-worker", vanished_user.id],
        )

    expected_event = {"userId": vanished_user.id, "isOnline": False}
    assert wait_until(lambda: expected_event in observer.events["presence"])


@pytest.mark.usefixtures("stack")
def test_scheduler_writes_no_file_to_the_working_directory():
    assert list(SERVER_DIRECTORY.glob("celerybeat-schedule*")) == []


@pytest.mark.parametrize("service_name", ["postgres", "redis"])
def test_server_is_healthy_but_not_ready_during_an_outage(stack, service_name):
    with getattr(stack, service_name).simulate_outage():
        health = requests.get(f"{stack.server_urls[0]}/health")
        readiness = requests.get(f"{stack.server_urls[0]}/ready")

    assert (health.status_code, readiness.status_code) == (200, 503)


def test_shutdown_closes_sockets_and_finishes_a_request_in_progress(stack, create_live_user):
    user, idle_user = create_live_user(), create_live_user()
    user.socket.disconnect()
    wait_until(lambda: not stack.query("SELECT 1 FROM connections WHERE user_id = %s", user.id))
    profile = {"displayName": "Sam", "about": ""}

    with ThreadPoolExecutor() as executor, stack.connect_to_database() as connection:
        connection.execute("SELECT FROM users WHERE id = %s FOR SHARE", [user.id])
        response = executor.submit(user.get_response, "PUT", "/users/me/profile", json=profile)
        wait_until(lambda: stack.query("SELECT pid FROM pg_locks WHERE NOT granted"))
        stack.servers[0].process.terminate()
        wait_until(lambda: not idle_user.socket.connected)

    assert response.result().status_code == 200
    assert stack.servers[0].process.wait() == 0
    assert "graceful timeout" not in stack.servers[0].read_log()
