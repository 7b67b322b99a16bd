import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitayo.mail.placeholders import (
    AddressedStudent,
    PlaceholderValues,
    find_unknown_placeholders,
    render_text,
)

NAME_FRAGMENTS = st.sampled_from(["{school}", "{time}", "{", "}", "\\1", "%s", "{0}", "髙橋"])


def create_values(*students):
    return PlaceholderValues([AddressedStudent(*student) for student in students], "さくら塾", "17:02", "・")


def test_each_placeholder_is_substituted():
    text = render_text("{school} {student} {time} {points}", create_values(("青木 陽菜", 12)))

    assert text == "さくら塾 青木 陽菜 17:02 12"


def test_siblings_and_their_points_are_listed_in_same_order():
    assert render_text("{student} {points}", create_values(("陽菜", 12), ("蓮", 3))) == "陽菜・蓮 12・3"


@settings(derandomize=True, deadline=None)
@given(st.lists(NAME_FRAGMENTS).map("".join))
def test_substituted_name_is_never_substituted_again(name):
    assert render_text("[{student}]", create_values((name, 0))) == f"[{name}]"


@pytest.mark.parametrize(
    "token", ["{studnet}", "{Student}", "{ time }", "｛student｝", "{生徒名}", "{school"]
)
def test_mistyped_placeholder_is_reported_once(token):
    assert find_unknown_placeholders(f"{token}さん", f"{{points}} {token}") == [token]


def test_known_placeholders_are_not_reported():
    assert find_unknown_placeholders("{student} {school}", "{time}{points}") == []
