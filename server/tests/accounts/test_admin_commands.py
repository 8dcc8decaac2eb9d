from tests.support.clients import PASSWORD, get_json

ADMIN_OPTIONS = ["--username=Root", "--display-name=Root", "--email=root@example.org"]


def test_create_admin_prompts_for_a_password(run_admin_command, sign_in):
    run_admin_command("create-admin", *ADMIN_OPTIONS, input=f"{PASSWORD}\n{PASSWORD}\n")

    assert get_json(sign_in("root@example.org", PASSWORD))["user"]["isAdmin"] is True


def test_create_admin_names_the_invalid_option(run_admin_command):
    result = run_admin_command("create-admin", *ADMIN_OPTIONS, "--password=short")

    assert result.exit_code == 1
    assert result.output == "Error: password: String should have at least 8 characters\n"


def test_set_admin_promotes_an_existing_user(alice, run_admin_command):
    run_admin_command("set-admin", "@Alice")

    assert get_json(alice.get("/users/me"))["isAdmin"] is True


def test_set_admin_with_revoke_demotes_an_admin(alice, run_admin_command):
    run_admin_command("set-admin", "alice")

    run_admin_command("set-admin", "alice", "--revoke")

    assert get_json(alice.get("/users/me"))["isAdmin"] is False


def test_reset_password_sets_the_password_and_ends_auth_sessions(alice, run_admin_command, sign_in):
    run_admin_command("reset-password", "alice", "--password=a new passphrase")

    assert sign_in(alice.email, "a new passphrase").status_code == 200
    assert alice.get("/users/me").status_code == 401


def test_delete_user_passes_their_community_on(bob, community, run_admin_command, task_queue):
    run_admin_command("delete-user", "alice", "--yes")
    task_queue.run_tasks()

    assert community.get_view(bob)["ownerId"] == bob.id


def test_declined_delete_user_keeps_the_account(alice, run_admin_command):
    run_admin_command("delete-user", "alice", input="n\n")

    assert alice.get("/users/me").status_code == 200


def test_unknown_user_is_reported_without_a_traceback(run_admin_command):
    result = run_admin_command("suspend-user", "nobody")

    assert result.exit_code == 1
    assert result.output == "Error: no user has the username or email nobody\n"
