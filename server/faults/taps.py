"""The school of a scenario, its taps, and the mails that the taps must cause."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

import httpx2

from dev.smtp_sink import ReceivedMail
from kitayo.core.language import Language
from kitayo.mail.texts import TEXTS
from kitayo.students.models import EventType

# With a duplicate window, a resend would be refused even if its id were not recognized.
SCHOOL_SETTINGS = {"language": "en", "timeZone": "UTC", "pointsPerArrival": 1, "dupWindowMin": 0}
TAP_TIME_PATTERN = re.compile(r"\d\d:\d\d")


class MailKey(NamedTuple):
    """Identifies a mail by what the guardian reads, independently of its Message-ID."""

    address: str
    type: EventType
    time_of_day: str


@dataclass(frozen=True)
class Student:
    id: UUID
    addresses: list[str]


@dataclass(frozen=True)
class Tap:
    id: UUID
    student: Student
    type: EventType
    at: datetime

    @property
    def request_body(self) -> dict[str, str]:
        return {"id": str(self.id), "studentId": str(self.student.id), "type": self.type, "at": str(self.at)}

    @property
    def mail_keys(self) -> list[MailKey]:
        return [MailKey(address, self.type, f"{self.at:%H:%M}") for address in self.student.addresses]


def create_students(client: httpx2.Client, count: int) -> list[Student]:
    """Create `count` students. Every fourth has two guardians."""
    students = []
    for index in range(count):
        relations = ["mother", "father"] if index % 4 == 0 else ["mother"]
        student = Student(uuid4(), [f"{relation}{index}@example.com" for relation in relations])
        guardians = [{"name": "Guardian", "email": address} for address in student.addresses]
        body = {"id": str(student.id), "name": f"Student {index}", "guardians": guardians}
        client.post("/students", json=body).raise_for_status()
        students.append(student)
    return students


def create_tap(student: Student, sequence_number: int, at: datetime) -> Tap:
    """A student's taps alternate between arrival and departure. `at` is in UTC."""
    return Tap(uuid4(), student, EventType.LEAVE if sequence_number % 2 else EventType.ARRIVE, at)


def read_mail_key(mail: ReceivedMail) -> MailKey:
    event_type = EventType.ARRIVE if "arrived" in mail.subject else EventType.LEAVE
    return MailKey(mail.to, event_type, TAP_TIME_PATTERN.findall(mail.body)[-1])


def is_marked_late(mail: ReceivedMail) -> bool:
    return mail.subject.startswith(TEXTS[Language.ENGLISH].late_notice.subject)
