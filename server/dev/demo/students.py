"""A fictional roster with siblings, two students of one name, one without a guardian and one who withdrew."""

import csv
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy.orm import Session

from kitayo.schools.models import School
from kitayo.students.models import Guardian, Student

ROSTER_PATH = Path(__file__).with_name("students.csv")
FIRST_STUDENT_NO = 1001
WEEKDAY_SETS = ("14", "25", "135", "36", "246")
START_TIME_BY_SCHOOL_STAGE = {"小": "16:30", "中": "18:30", "高": "19:30"}
MOTHER_NAMES = ("恵子", "由美", "智子", "裕子", "真理", "直美", "愛", "麻衣")
FATHER_NAMES = ("誠", "大輔", "健一", "浩二", "直樹")
FAMILY_WITHOUT_GUARDIAN = "harada"
WITHDRAWN_FAMILY = "wada"
NOTES_BY_FAMILY = {
    "abe": "中学受験コース。算数の図形を重点的に。",
    "ikeda": "第一志望は都立高校。1月に三者面談。",
    "nishimura": "お迎えは祖母。ひとりで帰らせないこと。",
    "wada": "推薦合格のため退塾。",
}


def create_guardians(family: str, family_name: str) -> list[Guardian]:
    """Derive the guardians from `family`, so that siblings share them."""
    if family == FAMILY_WITHOUT_GUARDIAN:
        return []
    variant = sum(family.encode())
    mother_name = f"{family_name} {MOTHER_NAMES[variant % len(MOTHER_NAMES)]}"
    mother = Guardian(position=0, name=mother_name, email=f"{family}@example.com", relation="母", notify=True)
    if variant % 3:
        return [mother]
    father_name = f"{family_name} {FATHER_NAMES[variant % len(FATHER_NAMES)]}"
    email = f"{family}@example.net"
    return [
        mother,
        Guardian(position=1, name=father_name, email=email, relation="父", notify=variant % 2 == 0),
    ]


def seed_students(session: Session, school: School, now: datetime) -> None:
    rows = csv.DictReader(ROSTER_PATH.read_text(encoding="utf-8").splitlines())
    for index, row in enumerate(rows):
        weekdays = WEEKDAY_SETS[index % len(WEEKDAY_SETS)]
        session.add(
            Student(
                school_id=school.id,
                student_no=str(FIRST_STUDENT_NO + index),
                name=row["name"],
                reading=row["reading"],
                grade=row["grade"],
                notes=NOTES_BY_FAMILY.get(row["family"], ""),
                active=row["family"] != WITHDRAWN_FAMILY,
                expected_days=dict.fromkeys(weekdays, START_TIME_BY_SCHOOL_STAGE[row["grade"][0]]),
                guardians=create_guardians(row["family"], row["name"].split()[0]),
                created_at=now - timedelta(weeks=13),
            )
        )
