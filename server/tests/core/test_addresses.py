from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kitayo.core.addresses import normalize_address


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Taro@Example.COM　", "Taro@example.com"),
        ("ｔａｒｏ＠ｅｘａｍｐｌｅ．ｊｐ", "taro@example.jp"),
        ("taro+juku@example.jp", "taro+juku@example.jp"),
        ("taro..y@docomo.ne.jp", "taro..y@docomo.ne.jp"),
        ('"taro."@EZWEB.ne.jp', "taro.@ezweb.ne.jp"),
        ("taro@日本語.jp", "taro@xn--wgv71a119e.jp"),
    ],
)
def test_valid_address_is_normalized(text, expected):
    assert normalize_address(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        "taro",
        "@example.com",
        "taro@example",
        "taro..y@example.com",
        "太郎@example.com",
        "a@example.com, b@example.com",
        "a@b@example.com",
        "Taro <taro@example.com>",
        "taro\n@example.com",
        "a" * 65 + "@example.com",
    ],
)
def test_invalid_address_is_refused(text):
    with pytest.raises(ValueError, match="not a valid email"):
        normalize_address(text)


@given(st.text(max_size=8), st.sampled_from(["docomo.ne.jp", "example.com"]) | st.text(max_size=8))
def test_accepted_address_is_printable_ascii_and_stable(local_part, domain):
    address = "taro@example.com"
    with suppress(ValueError):
        address = normalize_address(f"t{local_part}@{domain}")

    assert address.isascii()
    assert address.isprintable()
    assert normalize_address(address) == address
