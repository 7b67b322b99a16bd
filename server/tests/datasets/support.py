import csv
import io
import json

from tests.support import PIN, read_json

DATASETS = ("students", "contacts", "schedule", "points", "attendance")


def post_file(client, dataset, content, *, dry_run=False, **options):
    return client.post(
        f"/import/{dataset}",
        params={"dryRun": dry_run},
        files={"file": ("data.csv", content.encode() if isinstance(content, str) else content)},
        data={"options": json.dumps(options)} if options else None,
    )


def import_file(client, dataset, content, **options):
    return read_json(post_file(client, dataset, content, **options))


def import_lines(client, dataset, *lines, **options):
    return import_file(client, dataset, "\n".join(lines), **options)


def get_counts(result):
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


def get_row_errors(result):
    return [(error["row"], error["column"], error["code"]) for error in result["errors"]]


def export_file(client, dataset):
    response = client.get(f"/export/{dataset}")
    assert response.status_code == 200, response.text
    return response.content


def export_rows(client, dataset, *fields):
    """Return the exported rows as tuples of `fields`."""
    reader = csv.DictReader(io.StringIO(export_file(client, dataset).decode("utf-8-sig"), newline=""))
    return [tuple(row[field] for field in fields) for row in reader]


def reset_dataset(client, dataset):
    return read_json(client.post(f"/reset/{dataset}", json={"confirmation": "RESET", "pin": PIN}))
