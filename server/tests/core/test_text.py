import pytest

from kitayo.core.text import create_matching_key, create_sort_key


@pytest.mark.parametrize("text", ["ゴトウ　ケン", "ｺﾞﾄｳ ｹﾝ", " ごとう けん "])
def test_matching_key_ignores_kana_type_width_and_spaces(text):
    assert create_matching_key(text) == "ごとうけん"


def test_matching_key_distinguishes_voiced_kana():
    assert create_matching_key("やまざき") != create_matching_key("やまさき")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ｺﾞﾄｳ　ｼｮｳ", "ことう しよう"),
        ("ルーシー", "るうしい"),
        ("ヴィ", "うい"),
        ("Ｚoé", "zoe"),
        ("ー", "ー"),
    ],
)
def test_sort_key_uses_base_characters(text, expected):
    assert create_sort_key(text) == expected


def test_sort_key_orders_by_family_name_first():
    assert create_sort_key("おの ゆう") < create_sort_key("おのでら あい")
