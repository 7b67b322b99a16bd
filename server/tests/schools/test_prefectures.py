import pytest

from kitayo.schools.prefectures import PREFECTURES, find_prefecture, get_office_areas


def test_table_has_every_jis_code_in_order():
    assert [prefecture.code for prefecture in PREFECTURES] == [f"{code:02}" for code in range(1, 48)]


@pytest.mark.parametrize("text", ["京都府", "京都", "26", "２６", "Kyoto", " kyoto "])
def test_prefecture_is_found_by_name_or_code(text):
    assert find_prefecture(text).name == "京都府"


@pytest.mark.parametrize("text", ["", "48", "北海", "Paris"])
def test_unknown_prefecture_is_not_found(text):
    assert find_prefecture(text) is None


@pytest.mark.parametrize(
    ("prefecture", "capital"),
    [("北海道", "札幌"), ("埼玉県", "さいたま"), ("山口県", "山口"), ("鹿児島県", "鹿児島")],
)
def test_default_area_contains_the_capital(prefecture, capital):
    assert find_prefecture(prefecture).default_area.city.ja == capital


@pytest.mark.parametrize(("area_code", "office_code"), [("014030", "014100"), ("460040", "460100")])
def test_area_without_its_own_feed_uses_the_neighbouring_office(area_code, office_code):
    assert area_code in [area.code for area in get_office_areas(office_code)]
