import pytest


@pytest.mark.parametrize(
    "template",
    ["`{}`", "``a ` {}``", "```\n{}\n```", "~~~\n{}\n~~~", "```\n{}", "> ```\n> {}", "- `{}`"],
)
def test_mention_in_code_notifies_nobody(alice, bob, dm_id, template):
    message = alice.send_message(dm_id, template.format(f"<@{bob.id}>"))

    assert message["mentionedIds"] == []


@pytest.mark.parametrize(
    "template", ["`a` {} `b`", "` {}", "```\na\n```\n{}", "`a\n\n{} `", "> **{}** `a`"]
)
def test_mention_beside_code_notifies_the_user(alice, bob, dm_id, template):
    message = alice.send_message(dm_id, template.format(f"<@{bob.id}>"))

    assert message["mentionedIds"] == [bob.id]


def test_role_mention_in_code_notifies_nobody(alice, community):
    message = alice.send_message(community.general_id, f"`<@&{community.everyone_role_id}>`")

    assert message["mentionedIds"] == []
