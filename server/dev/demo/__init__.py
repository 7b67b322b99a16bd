"""The demo school. Each domain seeds its rows in a module of its own."""

from datetime import datetime

from sqlalchemy.orm import Session

from dev.demo.attendance import seed_attendance
from dev.demo.mail import seed_mail
from dev.demo.points import seed_points
from dev.demo.schedule import seed_schedule
from dev.demo.students import seed_students
from kitayo.auth.models import Operator
from kitayo.auth.service import create_operator, find_operator
from kitayo.core.settings import Settings
from kitayo.schools.schemas import SchoolCreate
from kitayo.schools.service import create_school

DEMO_EMAIL = "demo@kitayo.example"
NEW_EMAIL = "new@kitayo.example"
DEMO_PASSWORD = "kitayo-demo-2027"
DEMO_PIN = "1234"

DEMO_SCHOOL = SchoolCreate(
    name="さくら学習塾",
    address="世田谷区桜新町1-2-3",
    prefecture="東京都",
    sender_name="さくら学習塾",
    reply_to="info@sakura-juku.example",
    kiosk_pin=DEMO_PIN,
)

# Each takes (session, school, now). They run in this order.
SEED_FUNCTIONS = (
    seed_students,
    seed_schedule,
    seed_attendance,
    seed_points,
    seed_mail,
)


def seed_demo_school(
    session: Session, operator: Operator, now: datetime, profile: SchoolCreate = DEMO_SCHOOL
) -> None:
    school = create_school(session, operator, profile, now)
    for seed in SEED_FUNCTIONS:
        seed(session, school, now)
        session.flush()


def seed_logins(session: Session, settings: Settings, now: datetime) -> None:
    """Create the two development logins unless they exist, so that a restart keeps edits."""
    if find_operator(session, DEMO_EMAIL) is None:
        seed_demo_school(session, create_operator(session, settings, DEMO_EMAIL, DEMO_PASSWORD, now), now)
    if find_operator(session, NEW_EMAIL) is None:
        create_operator(session, settings, NEW_EMAIL, DEMO_PASSWORD, now)
