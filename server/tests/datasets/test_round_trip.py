from datetime import UTC, datetime, timedelta
from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.datasets.support import DATASETS, export_file, get_row_errors, import_file, reset_dataset
from tests.points.support import add_points
from tests.schedule.support import create_item
from tests.support import read_json, record_event

texts = st.text("=+-@'\",;\t\r\n 　01髙﨑あアｱＡ😀", max_size=6)
names = st.sampled_from(["鈴木 翔太", "鈴木　翔太", "=SUM(A1)", "'髙橋", "O'Neil, Jr."]) | texts.filter(
    str.strip
)
instants = st.datetimes(datetime(2026, 1, 1), datetime(2027, 1, 1), timezones=st.just(UTC))  # noqa: DTZ001
guardians = st.fixed_dictionaries(
    {
        "name": texts,
        "email": st.sampled_from(["a@example.com", "-b@example.com", "taro..y@docomo.ne.jp"]),
        "relation": texts,
        "notify": st.booleans(),
    }
)
students = st.fixed_dictionaries(
    {
        "name": names,
        "studentNo": st.sampled_from([None, "12", "0012", "-1", "A7"]) | texts,
        "reading": texts,
        "grade": texts,
        "notes": texts,
        "active": st.booleans(),
        "expectedDays": st.lists(st.integers(1, 7), unique=True, max_size=2).map(
            lambda weekdays: [{"weekday": weekday, "startTime": f"0{weekday}:30"} for weekday in weekdays]
        ),
        "guardians": st.lists(
            guardians, max_size=3, unique_by=lambda guardian: (guardian["email"], guardian["name"].strip())
        ),
    }
)
entries = st.tuples(st.integers(-1000, 1000).filter(bool), instants, texts)
events = st.tuples(st.sampled_from(["arrive", "leave"]), instants)
histories = st.tuples(students, st.lists(entries, max_size=3), st.lists(events, max_size=2, unique=True))
items = st.builds(
    lambda start, minutes, is_weekly, **fields: {
        "start": start.isoformat(),
        "end": (start + timedelta(minutes=minutes)).isoformat(),
        "repeatUntil": str(start.date() + timedelta(days=9)) if is_weekly else None,
        **fields,
    },
    start=instants,
    minutes=st.integers(0, 3000),
    is_weekly=st.booleans(),
    title=names,
    allDay=st.booleans(),
    category=texts,
    notes=texts,
    closed=st.booleans(),
)


def fill_school(client, student_histories, schedule_items):
    for fields, point_entries, attendance_events in student_histories:
        response = client.post("/students", json={"id": str(uuid4()), **fields})
        # The API refuses a repeated number, and a namesake without one.
        if response.status_code == 409:
            continue
        student = read_json(response, 201)
        for amount, at, reason in point_entries:
            add_points(client, student, amount, at, reason=reason)
        for event_type, at in attendance_events:
            record_event(client, student, event_type, at, source="manual")
    for fields in schedule_items:
        create_item(client, **fields)


@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(st.lists(histories, min_size=1, max_size=6), st.lists(items, max_size=3))
def test_export_into_an_empty_school_exports_the_same_files(
    client, other_client, student_histories, schedule_items
):
    for school_client in (client, other_client):
        reset_dataset(school_client, "students")
        reset_dataset(school_client, "schedule")
    fill_school(client, student_histories, schedule_items)
    files = {dataset: export_file(client, dataset) for dataset in DATASETS}

    for dataset, content in files.items():
        assert get_row_errors(import_file(other_client, dataset, content)) == []
        repeated = import_file(client, dataset, content)
        assert (repeated["createdCount"], repeated["updatedCount"], repeated["errorCount"]) == (0, 0, 0)

    assert {dataset: export_file(other_client, dataset) for dataset in DATASETS} == files
