"""The rows of one school, and for each route a request that reads or changes them.

Every operation in the OpenAPI document is tested. A new route needs an entry here only if it has a new path
parameter (get_path_values), a body (get_bodies) or a query that matters (get_queries).
"""

from types import SimpleNamespace
from uuid import uuid4

from tests.support import PASSWORD, PIN, create_student, read_json, record_event

# Every text of the school under test contains this.
MARKER = "private"

PUBLIC_OPERATIONS = {
    "get_health",
    "get_auth_options",
    "sign_in",
    "request_password_reset_code",
    "reset_password",
    "request_signup_code",
    "sign_up",
}
EXPECTED_DAYS = [{"weekday": 1, "startTime": "15:00"}]
SCHEDULE_ITEM = {"start": "2027-01-18T17:00:00+09:00", "end": "2027-01-18T18:00:00+09:00"}
MAIL_TEXT = {"subject": "Subject", "body": "{student}"}


def create_row(client, path, **fields):
    row_id = str(uuid4())
    read_json(client.post(path, json={"id": row_id, **fields}), 201)
    return row_id


def create_rows(client):
    """Give the client's school a row of every kind, and return their ids."""
    student = create_student(client, f"{MARKER} present", studentNo="1", emails=[f"{MARKER}@example.com"])
    late_student = create_student(
        client, f"{MARKER} late", grade="小5", expectedDays=EXPECTED_DAYS, emails=[f"{MARKER}2@example.com"]
    )
    client.put(f"/students/{student['id']}/absences/2027-01-18")
    message_id = create_row(
        client, "/messages", kind="broadcast", subject=MARKER, body=MARKER, audience={"type": "all"}
    )
    return SimpleNamespace(
        student_id=student["id"],
        late_student_id=late_student["id"],
        guardian_id=student["guardians"][0]["id"],
        event_id=record_event(client, student)["id"],
        entry_id=create_row(client, "/points", studentId=student["id"], amount=5, reason=MARKER),
        template_id=create_row(client, "/templates", category="praise", title=MARKER, body=MARKER),
        item_id=create_row(client, "/schedule", title=MARKER, category=MARKER, **SCHEDULE_ITEM),
        message_id=message_id,
        delivery_id=read_json(client.get(f"/messages/{message_id}/deliveries"))["items"][0]["id"],
    )


def get_path_values(ids, operation_id):
    """Return the values to try for each path parameter."""
    values = {name: [row_id] for name, row_id in vars(ids).items()}
    if operation_id == "send_late_mail":
        values["student_id"] = [ids.late_student_id]
    return values | {
        "date": ["2027-01-18"],
        "dataset": ["contacts", "schedule", "points", "attendance", "students"],
    }


def get_queries(ids):
    return {
        "list_students": [{}, {"ids": ids.student_id}],
        "list_events": [{}, {"studentId": ids.student_id}],
        "list_point_entries": [{}, {"studentId": ids.student_id}],
        "list_messages": [{}, {"status": "failed"}, {"kind": "broadcast"}],
        "list_schedule": [{}, {"from": "2027-01-01", "to": "2027-01-31"}],
        "get_monthly_attendance": [{"month": "2027-01"}],
        "get_weather": [{"prefecture": "東京都"}],
    }


def get_bodies(ids):
    """Return the JSON bodies to try for each operation."""
    at = "2027-01-18T15:00:00+09:00"
    audiences = [
        {"type": "all"},
        {"type": "grade", "grade": "小5"},
        {"type": "students", "studentIds": [ids.student_id]},
        {"type": "guardians", "guardianIds": [ids.guardian_id]},
    ]
    template = {"category": "praise", "title": "Title", "body": "Body"}
    grade_change = {"studentIds": [ids.late_student_id], "fromGrade": "小5", "toGrade": "小6"}
    account = {"email": f"{MARKER}@example.org"}
    code_confirmation = {**account, "code": "000000", "password": PASSWORD}
    return {
        "sign_in": [{**account, "password": PASSWORD}],
        "request_password_reset_code": [account],
        "reset_password": [code_confirmation],
        "request_signup_code": [account],
        "sign_up": [code_confirmation],
        "verify_password": [{"password": PASSWORD}],
        "change_password": [{"currentPassword": PASSWORD, "newPassword": "another-password"}],
        "create_school": [{"name": "Name", "kioskPin": PIN}],
        "update_school": [{"name": "Name"}],
        "verify_pin": [{"pin": PIN}],
        "change_pin": [{"currentPin": PIN, "newPin": "9876"}],
        "create_student": [
            {"id": ids.student_id, "name": "Name"},
            {
                "id": str(uuid4()),
                "name": "Name",
                "guardians": [{"id": ids.guardian_id, "email": "a@example.com"}],
            },
        ],
        "update_student": [{"name": "Name"}],
        "set_expected_days": [{"studentIds": [ids.student_id], "expectedDays": EXPECTED_DAYS}],
        "apply_promotion": [
            {"id": str(uuid4()), "gradeChanges": [grade_change], "deactivatedStudentIds": [ids.student_id]}
        ],
        "create_event": [
            {"id": row_id, "studentId": ids.student_id, "type": "leave", "at": at}
            for row_id in (str(uuid4()), ids.event_id)
        ],
        "update_event": [{"at": at}],
        "send_late_mail": [{"id": str(uuid4())}],
        "create_point_entry": [
            {"id": row_id, "studentId": ids.student_id, "amount": 1, "reason": "Reason"}
            for row_id in (str(uuid4()), ids.entry_id)
        ],
        "update_point_entry": [{"amount": 1}],
        "create_template": [{"id": ids.template_id, **template}],
        "seed_built_in_templates": [{"items": [template]}],
        "update_template": [{"title": "Title"}],
        "create_message": [
            {"id": ids.message_id, "kind": "praise", "audience": audiences[0], **MAIL_TEXT},
            *(
                {"id": str(uuid4()), "kind": "praise", "audience": audience, **MAIL_TEXT}
                for audience in audiences
            ),
        ],
        "create_test_message": [{"id": str(uuid4()), "guardianId": ids.guardian_id}],
        "preview_message": [{"audience": audience, **MAIL_TEXT} for audience in audiences],
        "create_schedule_item": [{"id": ids.item_id, "title": "Title", **SCHEDULE_ITEM}],
        "update_schedule_item": [{"title": "Title"}],
        "reset_dataset": [{"confirmation": "RESET", "pin": PIN}],
    }


# These rows refer to the student by number, which is unique only within a school.
IMPORT_FILES = {
    "students": "studentNo,name,grade\n1,Name,小6\n",
    "contacts": "studentNo,guardianName,guardianEmail\n1,Name,a@example.com\n",
    "schedule": "title,start,end\nTitle,2027-01-18 17:00,2027-01-18 18:00\n",
    "points": "studentNo,amount,reason,at\n1,5,Reason,2027-01-18 15:00\n",
    "attendance": "studentNo,type,at\n1,leave,2027-01-18 15:00\n",
}
