from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from veranda.roles.permissions import Override, Permission, PermissionRules, compute_permissions

EVERYONE_ID = "everyone"
CUSTOM_ROLE_IDS = ["first", "second", "third"]
EXTRA_ROLE_ID = "extra"

permissions = st.sampled_from(sorted(set(Permission) - {Permission.ADMINISTRATOR}))
permission_sets = st.frozensets(permissions)
overrides = st.builds(Override, allow=permission_sets, deny=permission_sets)
any_role_ids = st.sampled_from([EVERYONE_ID, *CUSTOM_ROLE_IDS])
held_role_ids = st.lists(st.sampled_from(CUSTOM_ROLE_IDS), unique=True)
rule_sets = st.builds(
    PermissionRules,
    community_id=st.just(EVERYONE_ID),
    owner_id=st.just("owner"),
    permissions_by_role_id=st.dictionaries(any_role_ids, permission_sets),
    overrides_by_role_id=st.dictionaries(any_role_ids, overrides),
)


def add_extra_role(rules, granted=(), allow=(), deny=()):
    return replace(
        rules,
        permissions_by_role_id={**rules.permissions_by_role_id, EXTRA_ROLE_ID: granted},
        overrides_by_role_id={**rules.overrides_by_role_id, EXTRA_ROLE_ID: Override(allow, deny)},
    )


@given(rule_sets, held_role_ids)
def test_owner_has_every_permission(rules, role_ids):
    assert compute_permissions(rules, role_ids, is_owner=True) == set(Permission)


@given(rule_sets, held_role_ids)
def test_administrator_has_every_permission_despite_denies(rules, role_ids):
    rules = add_extra_role(rules, granted=[Permission.ADMINISTRATOR], deny=list(Permission))

    assert compute_permissions(rules, [*role_ids, EXTRA_ROLE_ID]) == set(Permission)


@given(rule_sets, held_role_ids, held_role_ids)
def test_roles_combine_as_a_union_without_overrides(rules, first_ids, second_ids):
    rules = replace(rules, overrides_by_role_id={})
    expected = compute_permissions(rules, first_ids) | compute_permissions(rules, second_ids)

    assert compute_permissions(rules, first_ids + second_ids) == expected


@given(rule_sets, held_role_ids)
def test_everyone_role_is_implied(rules, role_ids):
    expected = compute_permissions(rules, [*role_ids, EVERYONE_ID])

    assert compute_permissions(rules, role_ids) == expected


@given(rule_sets, held_role_ids)
def test_role_order_has_no_effect(rules, role_ids):
    assert compute_permissions(rules, role_ids) == compute_permissions(rules, role_ids[::-1])


@given(rule_sets, held_role_ids, permission_sets, overrides)
def test_role_that_is_not_held_has_no_effect(rules, role_ids, granted, override):
    extended_rules = add_extra_role(rules, granted, override.allow, override.deny)

    assert compute_permissions(extended_rules, role_ids) == compute_permissions(rules, role_ids)


@given(rule_sets, held_role_ids, permissions)
def test_allow_wins_over_every_deny(rules, role_ids, permission):
    rules = add_extra_role(rules, allow=[permission])

    assert permission in compute_permissions(rules, [*role_ids, EXTRA_ROLE_ID])


@given(rule_sets, held_role_ids, permissions)
def test_deny_wins_over_every_role(rules, role_ids, permission):
    rules = add_extra_role(replace(rules, overrides_by_role_id={}), deny=[permission])

    assert permission not in compute_permissions(rules, [*role_ids, EXTRA_ROLE_ID])
