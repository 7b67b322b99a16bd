"""Keys for matching and sorting Japanese text."""

import unicodedata
from functools import lru_cache

KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
SMALL_TO_LARGE_KANA = str.maketrans("ぁぃぅぇぉっゃゅょゎゕゖ", "あいうえおつやゆよわかけ")
KANA_BY_VOWEL = {
    "あ": "あかさたなはまやらわ",
    "い": "いきしちにひみりゐ",
    "う": "うくすつぬふむゆる",
    "え": "えけせてねへめれゑ",
    "お": "おこそとのほもよろを",
}
VOWEL_BY_KANA = {kana: vowel for vowel, row in KANA_BY_VOWEL.items() for kana in row}
LONG_VOWEL_MARK = "ー"


def convert_to_hiragana(text: str) -> str:
    return text.translate(KATAKANA_TO_HIRAGANA)


def create_matching_key(text: str) -> str:
    """Return a key that ignores character width, letter case, kana type and whitespace."""
    return "".join(unicodedata.normalize("NFKC", text).casefold().translate(KATAKANA_TO_HIRAGANA).split())


@lru_cache(maxsize=32_768)
def create_sort_key(text: str) -> str:
    """Return a key whose code point order is Japanese dictionary order.

    Kana become large, unvoiced hiragana, the long vowel mark becomes its vowel, and Latin letters become
    lowercase without accents. Single spaces remain, so that names sort by family name first.
    """
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    characters: list[str] = []
    for character in decomposed.translate(KATAKANA_TO_HIRAGANA).translate(SMALL_TO_LARGE_KANA):
        if character == LONG_VOWEL_MARK and characters:
            characters.append(VOWEL_BY_KANA.get(characters[-1], character))
        elif not unicodedata.combining(character):
            characters.append(character)
    return " ".join("".join(characters).split())
