"""What an import did, or would do in a dry run."""

from dataclasses import dataclass, field

from kitayo.datasets.row_errors import InvalidRowError
from kitayo.datasets.schemas import ImportMerge, ImportRename

# Bounds the response when, for example, a wrong column assignment makes every row of a large file invalid.
MAX_LISTED_COUNT = 10_000


@dataclass
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    error_count: int = 0
    errors: dict[int, InvalidRowError] = field(default_factory=dict)
    merges: list[ImportMerge] = field(default_factory=list)
    renames: list[ImportRename] = field(default_factory=list)

    def add_error(self, row_number: int, error: InvalidRowError) -> None:
        self.error_count += 1
        if len(self.errors) < MAX_LISTED_COUNT:
            # The traceback would keep the importer's frames and their batches alive.
            self.errors[row_number] = InvalidRowError(error.code, error.field)

    def add_merge(self, merge: ImportMerge) -> None:
        if len(self.merges) < MAX_LISTED_COUNT:
            self.merges.append(merge)

    def add_rename(self, rename: ImportRename) -> None:
        if len(self.renames) < MAX_LISTED_COUNT:
            self.renames.append(rename)
