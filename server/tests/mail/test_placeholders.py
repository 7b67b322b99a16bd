import pytest
from hypothesis import given
from hypothesis import strategies as st

from kitayo.mail.placeholders import find_unknown_placeholders, render_text

NAME_FRAGMENTS = st.sampled_from(["{school}", "{time}", "{", "}", "\\1", "%s", "{0}", "髙橋"])
VALUES = {"school": "さくら塾", "student": "青木 陽菜", "time": "17:02", "points": "12"}


def test_each_placeholder_is_substituted():
    assert render_text("{school} {student} {time} {points}", VALUES) == "さくら塾 青木 陽菜 17:02 12"


@given(st.lists(NAME_FRAGMENTS).map("".join))
def test_substituted_name_is_never_substituted_again(name):
    assert render_text("[{student}]", VALUES | {"student": name}) == f"[{name}]"


@pytest.mark.parametrize(
    "token", ["{studnet}", "{Student}", "{ time }", "｛student｝", "{生徒名}", "{school"]
)
def test_mistyped_placeholder_is_reported_once(token):
    assert find_unknown_placeholders(f"{token}さん", f"{{points}} {token}") == [token]


def test_known_placeholders_are_not_reported():
    assert find_unknown_placeholders("{student} {school}", "{time}{points}") == []
