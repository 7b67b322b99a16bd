"""Writes CSV that a spreadsheet opens safely and that the parser reads back unchanged."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from typing import IO

# A spreadsheet evaluates a cell that starts with one of these. The apostrophe escapes itself.
ESCAPED_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "'")

CellValue = str | bool | int | date | None


def format_cell(value: CellValue) -> str:
    if isinstance(value, str):
        return f"'{value}" if value.startswith(ESCAPED_PREFIXES) else value
    if value is None:
        return ""
    if isinstance(value, bool):
        return "true" if value else "false"
    if isinstance(value, date):
        return value.isoformat()
    return str(value)


def unescape_cell(cell: str) -> str:
    """Undo `format_cell`, and the two notations that protect a number's leading zeros: '012 and ="012"."""
    if not cell.startswith(("'", "=")):
        return cell
    if cell.startswith("'") and (cell.startswith(ESCAPED_PREFIXES, 1) or cell[1:].isdigit()):
        return cell[1:]
    if cell.startswith('="') and cell.endswith('"') and cell[2:-1].isdigit():
        return cell[2:-1]
    return cell


def write_csv(output: IO[bytes], rows: Iterable[Sequence[CellValue]]) -> None:
    """Write `rows` as UTF-8 with a byte order mark, without which Excel assumes cp932."""
    text = io.TextIOWrapper(output, encoding="utf_8_sig", newline="")
    csv.writer(text).writerows(map(format_cell, row) for row in rows)
    text.detach()
