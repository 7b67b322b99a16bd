"""Assigns a file's columns to fields, and describes them for the preview."""

from collections import Counter
from collections.abc import Sequence
from itertools import islice

from kitayo.core.errors import ErrorCode, InvalidInputError
from kitayo.datasets.fields import MAX_COLUMN_COUNT, MULTI_COLUMN_FIELDS, CsvField, recognize_headers
from kitayo.datasets.parser import CsvFile
from kitayo.datasets.schemas import ImportColumn

SAMPLE_RECORD_COUNT = 100
MAX_SAMPLE_LENGTH = 100


def assign_columns(
    file: CsvFile, fields: Sequence[CsvField], chosen_fields: Sequence[CsvField | None] | None
) -> list[CsvField | None]:
    """Return the field of each column: the operator's `chosen_fields`, or else what the headers name."""
    column_count = len(file.header.cells)
    if chosen_fields is None:
        return recognize_headers(file.header.cells[:MAX_COLUMN_COUNT], fields)
    column_counts = Counter(filter(None, chosen_fields))
    if (
        len(chosen_fields) > column_count
        or not column_counts.keys() <= set(fields)
        or any(count > 1 and field not in MULTI_COLUMN_FIELDS for field, count in column_counts.items())
    ):
        raise InvalidInputError(
            ErrorCode.INVALID_VALUE,
            f"columnFields must assign the file's {column_count} columns to {', '.join(fields)}; "
            f"only {', '.join(sorted(MULTI_COLUMN_FIELDS))} may repeat.",
            field="options.columnFields",
        )
    return list(chosen_fields)


def find_missing_fields(
    column_fields: Sequence[CsvField | None], required_fields: Sequence[CsvField]
) -> list[CsvField]:
    present_fields = set(column_fields)
    if CsvField.STUDENT_NO in present_fields:
        present_fields.add(CsvField.NAME)
    if CsvField.GUARDIAN_NAME in present_fields and CsvField.GUARDIAN_EMAIL not in required_fields:
        # A guardian cannot be stored without an address.
        required_fields = [*required_fields, CsvField.GUARDIAN_EMAIL]
    return [field for field in required_fields if field not in present_fields]


def describe_columns(file: CsvFile, column_fields: Sequence[CsvField | None]) -> list[ImportColumn]:
    """Return each column with its first value, omitting the empty columns at the end."""
    sample_rows = [record.cells for record in islice(file.read_records(), SAMPLE_RECORD_COUNT)]
    columns = []
    for index, header in enumerate(file.header.cells[:MAX_COLUMN_COUNT]):
        values = (cells[index].strip() for cells in sample_rows if index < len(cells))
        columns.append(
            ImportColumn(
                header=header.strip(),
                field=column_fields[index] if index < len(column_fields) else None,
                sample=next(filter(None, values), "")[:MAX_SAMPLE_LENGTH],
            )
        )
    while columns and not (columns[-1].header or columns[-1].sample):
        columns.pop()
    return columns
