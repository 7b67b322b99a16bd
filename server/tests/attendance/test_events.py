from tests.support import create_student, post_event, read_json


def test_arrival_makes_student_present(client):
    student = create_student(client, emails=["a@example.com"], grade=" ", studentNo="０１")

    result = read_json(post_event(client, student), 201)

    assert result["student"]["presence"] == "in"
