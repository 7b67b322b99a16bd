from sqlalchemy import update

from kitayo.students.models import Guardian
from tests.datasets.support import export_rows, get_counts, get_row_errors, import_lines
from tests.support import START_TIME, create_student, get_student

HEADER = "studentNo,guardianName,guardianEmail"


def create_family(client, *guardians):
    fields = [{"name": name, "email": email, "notify": notify} for name, email, notify in guardians]
    return create_student(client, "A", studentNo="1", guardians=fields)


def export_guardians(client):
    return export_rows(client, "contacts", "guardianName", "guardianEmail", "notify")


def test_corrected_email_replaces_the_old_one_and_clears_its_bounce(client, session):
    student = create_family(client, ("母", "typo@example.com", True))
    session.execute(update(Guardian).values(bounced_at=START_TIME))
    session.commit()

    import_lines(client, "contacts", HEADER, "1,母,mother@example.com")

    assert get_student(client, student)["guardians"] == [
        student["guardians"][0] | {"email": "mother@example.com", "bouncedAt": None}
    ]


def test_second_address_of_a_listed_guardian_is_added(client):
    create_family(client, ("母", "home@example.com", True))

    result = import_lines(client, "contacts", HEADER, "1,母,work@example.com", "1,母,home@example.com")

    assert get_counts(result) == (1, 0, 1)


def test_guardian_who_opted_out_stays_opted_out(client):
    create_family(client, ("母", "a@example.com", False))

    import_lines(client, "contacts", HEADER, "1,青木 恵,A@example.com", "1,青木 誠,a@example.com")

    assert export_guardians(client) == [
        ("青木 恵", "A@example.com", "false"),
        ("青木 誠", "a@example.com", "false"),
    ]


def test_name_that_matches_two_guardians_is_an_error(client):
    create_family(client, ("保護者", "a@example.com", True), ("保護者", "b@example.com", True))

    result = import_lines(client, "contacts", HEADER, "1,保護者,c@example.com")

    assert get_row_errors(result) == [(2, "guardianName", "ambiguous_guardian")]


def test_unnamed_guardians_do_not_match_each_other(client):
    create_family(client, ("", "a@example.com", True))

    assert get_counts(import_lines(client, "contacts", HEADER, "1,,b@example.com")) == (1, 0, 0)


def test_rows_by_number_and_by_name_add_one_guardian(client):
    create_family(client)

    import_lines(client, "contacts", f"{HEADER},name", "1,母,a@example.com,", ",母,a@example.com,A")

    assert export_guardians(client) == [("母", "a@example.com", "true")]


def test_row_for_an_unknown_or_differently_named_student_is_an_error(client):
    create_family(client)

    result = import_lines(
        client, "contacts", f"{HEADER},name", "2,母,a@example.com,A", "1,母,a@example.com,B"
    )

    assert get_row_errors(result) == [(2, "studentNo", "student_not_found"), (3, "name", "name_mismatch")]
