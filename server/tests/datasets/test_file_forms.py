"""The forms in which schools save one roster all give the same students."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kitayo.datasets.parser import parse_csv_file
from kitayo.datasets.students import STUDENTS
from tests.datasets.support import export_rows, get_row_errors, import_file, import_lines, post_file
from tests.support import get_error, read_json

HEADER = "studentNo,name,reading,grade,guardianName,guardianEmail"
JAPANESE_HEADER = "生徒番号,氏名,フリガナ,学年,保護者名,メールアドレス"
ROWS = [
    ("0012", "髙橋 蒼", "たかはし あおい", "小5", "髙橋 恵", "takahashi@example.com"),
    ("0013", "髙橋 凪", "たかはし なぎ", "小3", "髙橋 恵", "takahashi@example.com"),
    ("0014", "山﨑 陽菜", "やまざき ひな", "中1", "山﨑 ㈱①", "taro..y@docomo.ne.jp"),
]
BODY = "".join(",".join(row) + "\n" for row in ROWS)
CLEAN = f"{HEADER}\n{BODY}"

FORMS = {
    "clean": CLEAN,
    "labels of the English column guide": f"Number,Name,Reading,Grade,Guardian,Email\n{BODY}",
    "byte order mark": CLEAN.encode("utf-8-sig"),
    "cp932": CLEAN.encode("cp932"),
    "utf-16 with tabs": CLEAN.replace(",", "\t").encode("utf-16"),
    "big-endian utf-16": ("\ufeff" + CLEAN).encode("utf-16-be"),
    "crlf": CLEAN.replace("\n", "\r\n"),
    "cr": CLEAN.replace("\n", "\r"),
    "semicolons": CLEAN.replace(",", ";"),
    "quoted semicolons": "\n".join('"' + line.replace(",", '";"') + '"' for line in CLEAN.splitlines()),
    "spaces after commas": CLEAN.replace(",", ", "),
    "empty rows": "\n" + CLEAN.replace("\n", "\n,,,,,\n\n"),
    "trailing empty columns": CLEAN.replace("\n", ",,,\n"),
    "title": f"2027年度 生徒名簿,,,,,\n学年,全学年\n\n{CLEAN}",
    "repeated header": CLEAN.replace("0014", f"{HEADER}\n0014"),
    "reversed columns": "\n".join(",".join(reversed(line.split(","))) for line in CLEAN.splitlines()),
    "upper-case header": f"{HEADER.upper()}\n{BODY}",
    "spaced header": f"Student No.,Name,Reading,Grade,Guardian Name,guardian_email\n{BODY}",
    "japanese header": f"{JAPANESE_HEADER}\n{BODY}",
    "extra columns": f"No.,{HEADER},電話番号\n" + "".join(f"1,{','.join(row)},03-0000\n" for row in ROWS),
    "full-width digits": CLEAN.replace("0012", "００１２").replace("小5", "小５"),
    "full-width spaces": CLEAN.replace(",髙橋 蒼,", ",　髙橋 蒼　,").replace("たかはし ", "たかはし　"),
    "full-width address": CLEAN.replace("takahashi@", "ｔａｋａｈａｓｈｉ＠"),
    "katakana": CLEAN.replace("やまざき ひな", "ヤマザキ ヒナ"),
    "half-width katakana": CLEAN.replace("やまざき ひな", "ﾔﾏｻﾞｷ ﾋﾅ"),
    "protected zeros": CLEAN.replace("0012", "'0012").replace("0013", '="0013"'),
}


@pytest.mark.parametrize("form", FORMS)
def test_form_reads_like_the_clean_file(client, form):
    result = import_file(client, "students", FORMS[form])

    assert get_row_errors(result) == []
    assert export_rows(client, "students", *HEADER.split(",")) == ROWS


@given(
    name=st.text("髙橋山﨑田中太郎花子斉藤齋邊あいうアイウｱｲｳ々ヶ", min_size=1, max_size=6),
    header=st.sampled_from(["name", "氏名"]),
    encoding=st.sampled_from(["cp932", "utf-8", "utf-8-sig", "utf-16"]),
)
def test_one_row_file_is_decoded_in_its_own_encoding(name, header, encoding):
    file = parse_csv_file(f"{header}\r\n髙{name}\r\n".encode(encoding), STUDENTS.fields)

    assert [record.cells for record in file.read_records()] == [[f"髙{name}"]]


@pytest.mark.parametrize("name", ["Zoë Bélö-Siçgîmü", "José", "Ñ", "Иван", "℃ µ", "é\x1b[0m\x07"])
def test_utf8_that_is_also_valid_cp932_is_read_as_utf8(name):
    file = parse_csv_file(f"name\n{name}".encode(), STUDENTS.fields)

    assert [record.cells for record in file.read_records()] == [[name]]


def test_family_and_given_name_columns_are_joined(client):
    import_lines(client, "students", "姓,名,セイ,メイ", "青木,陽菜,アオキ,ヒナ")

    assert export_rows(client, "students", "name", "reading") == [("青木 陽菜", "あおき ひな")]


def test_error_row_numbers_are_those_of_a_spreadsheet(client):
    lines = ["名簿", "", "name,notes,guardianEmail", 'A,"two\nlines",', "", "B,,nobody"]

    result = import_lines(client, "students", *lines)

    assert result["errors"] == [
        {"row": 6, "column": "guardianEmail", "code": "email_without_at_sign", "cells": ["B", "", "nobody"]}
    ]


@pytest.mark.parametrize(
    ("content", "code", "field"),
    [
        (b"", "csv_empty", "file"),
        (b" \r\n,,\r\n", "csv_empty", "file"),
        (b"PK\x03\x04\x14\x00", "csv_is_workbook", "file"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "csv_is_workbook", "file"),
        (b"name\n\x81\x20\xe9,\n", "csv_encoding_unsupported", "file"),
        (b'name,notes\nA,\nB,"unclosed\nC,\n', "csv_malformed", "rows.3"),
        pytest.param(b"name\nA" + b"," * 20_000, "csv_too_wide", "rows.2", id="too wide"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(client, content, code, field):
    assert get_error(post_file(client, "students", content)) == (422, code, field)
    assert read_json(client.get("/datasets"))["students"] == 0


def test_invalid_byte_deep_in_a_large_file_is_found(client):
    half = ("あ" * 1000 + "\n").encode() * 2000

    response = post_file(client, "students", b"name\n" + half + b"\x81\x20\n" + half)

    assert get_error(response) == (422, "csv_encoding_unsupported", "file")


def test_file_over_the_limit_is_refused_by_its_declared_length(client):
    headers = {"Content-Length": str(51 * 1024 * 1024), "Content-Type": "multipart/form-data; boundary=x"}

    response = client.post("/import/students", content=b"", headers=headers)

    assert get_error(response) == (413, "request_too_large", None)


def test_file_over_the_default_body_limit_is_accepted(client):
    content = "name,extra\n" + "".join(f"Student {index},{'x' * 100_000}\n" for index in range(50))

    assert import_file(client, "students", content)["createdCount"] == 50
