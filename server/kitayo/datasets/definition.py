from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from kitayo.core.notify import Topic
from kitayo.datasets.fields import CsvField
from kitayo.datasets.job import ImportJob
from kitayo.datasets.writer import CellValue
from kitayo.schools.models import School

ExportRows = Iterable[Sequence[CellValue]]


@dataclass(frozen=True)
class DatasetDefinition:
    fields: tuple[CsvField, ...]
    """In the order of the exported columns."""
    required_fields: tuple[CsvField, ...]
    """Fields that need a column. A studentNo column satisfies name."""
    topics: tuple[Topic, ...]
    """Published after an import or a reset."""
    import_rows: Callable[[ImportJob], None]
    export_rows: Callable[[Session, School], ExportRows]
    count_records: Callable[[Session, UUID], int]
    delete_records: Callable[[Session, UUID], None]
