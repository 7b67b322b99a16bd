from functools import partial
from typing import Annotated

from fastapi import APIRouter, Form, Query, UploadFile
from pydantic import Json

from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.core.language import Language
from kitayo.datasets import service
from kitayo.datasets.responses import CsvResponse, create_csv_response
from kitayo.datasets.schemas import Dataset, DatasetCounts, ImportOptions, ImportResult, ResetRequest
from kitayo.schools.dependencies import CurrentSchool
from kitayo.schools.pin import verify_pin

router = APIRouter(tags=["datasets"])

MAX_FILE_BYTES = 50 * 1024 * 1024
# Room for the multipart framing and the options.
MAX_FORM_OVERHEAD_BYTES = 128 * 1024


@router.get("/datasets")
def count_datasets(school: CurrentSchool, session: DatabaseSession) -> DatasetCounts:
    return service.count_datasets(session, school.id)


@router.post("/import/{dataset}", max_body_size=MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES)
def import_dataset(
    dataset: Dataset,
    file: UploadFile,
    school: CurrentSchool,
    session: DatabaseSession,
    now: CurrentTime,
    options: Annotated[Json[ImportOptions] | None, Form()] = None,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportResult:
    """Import the valid rows of a CSV file in one transaction, or preview that with dryRun.

    Errors: request_too_large, csv_empty, csv_is_workbook, csv_encoding_unsupported, csv_malformed (field is
    rows.<number>), csv_too_wide, csv_column_missing.
    """
    return service.import_dataset(
        session, school, dataset, file.file.read(), options or ImportOptions(), now, is_dry_run=is_dry_run
    )


@router.get("/import/{dataset}/template", response_class=CsvResponse)
def get_import_template(
    dataset: Dataset, school: CurrentSchool, language: Language | None = None
) -> CsvResponse:
    """Return a file with the dataset's header, by default in the school's language."""
    write_file = partial(service.write_template, dataset, language or school.language)
    return create_csv_response(f"{dataset}-template.csv", write_file)


@router.get("/export/{dataset}", response_class=CsvResponse)
def export_dataset(dataset: Dataset, school: CurrentSchool, session: DatabaseSession) -> CsvResponse:
    return create_csv_response(f"{dataset}.csv", partial(service.export_dataset, session, school, dataset))


@router.post("/reset/{dataset}")
def reset_dataset(
    dataset: Dataset, body: ResetRequest, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> DatasetCounts:
    """Delete a dataset, and return what remains. Errors: wrong_pin, rate_limited."""
    verify_pin(session, school, body.pin, now)
    service.reset_dataset(session, school.id, dataset, now)
    return service.count_datasets(session, school.id)
