"""Parts shared by the export queries."""

from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import Executable, func
from sqlalchemy.orm import Session

from kitayo.datasets.bulk import BATCH_SIZE
from kitayo.students.models import Student

# A total order that does not depend on ids, so equal data gives equal files. Length puts 9 before 10.
STUDENT_ORDER = (
    func.length(Student.student_no),
    Student.student_no.collate("C"),
    Student.name_key.collate("C"),
)


def stream_rows(session: Session, statement: Executable) -> Iterable[Sequence[Any]]:
    """Fetch through a server-side cursor, so that memory does not grow with the row count."""
    return session.connection().execute(statement.execution_options(yield_per=BATCH_SIZE))
