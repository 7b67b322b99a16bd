"""Two weeks of mail history, whose latest messages show every delivery status."""

from collections import defaultdict
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent
from kitayo.mail.audience import Recipient, select_recipients
from kitayo.mail.enqueue import MessageRows, build_message
from kitayo.mail.models import Delivery, DeliveryCause, DeliveryStatus, Message, MessageKind
from kitayo.mail.texts import TEXTS, MailText
from kitayo.schools.models import School
from kitayo.students.models import EventType, Guardian, Student

HISTORY_PERIOD = timedelta(days=14)
# The rest of the running broadcast is held by a claim, which the worker recovers after this time.
RUNNING_BROADCAST_DURATION = timedelta(minutes=15)
RUNNING_BROADCAST_SENT_RATE = 0.7

CLOSURE_NOTICE = MailText(
    "【{school}】来月の休講日のお知らせ",
    "{student}さんの保護者様\n\n{school}です。来月の第2月曜日は、教室点検のため休講といたします。\n"
    "振替授業をご希望の方は、受付までお申し出ください。",
)
EXAM_COURSE_NOTICE = MailText(
    "入試対策講座のお知らせ",
    "{student}さんの保護者様\n\n{school}です。今週土曜日の13時から入試対策講座を行います。\n"
    "筆記用具と過去問題集をお持たせください。",
)
PRAISE = MailText(
    "よくがんばりました！",
    "{student}さんの保護者様\n\n本日の確認テストで満点でした。現在のポイントは{points}ポイントです。\n"
    "ご家庭でもぜひ褒めてあげてください。",
)

FAILED = {
    "status": DeliveryStatus.FAILED,
    "cause": DeliveryCause.CONNECTION_FAILED,
    "error": "ConnectionRefusedError: Connection refused",
    "attempts": 4,
    "sent_at": None,
}
BOUNCED = {
    "status": DeliveryStatus.BOUNCED,
    "cause": DeliveryCause.UNKNOWN_RECIPIENT,
    "error": "550 5.1.1 User unknown",
    "sent_at": None,
}
CANCELLED = {
    "status": DeliveryStatus.CANCELLED,
    "cause": DeliveryCause.CANCELLED_BY_OPERATOR,
    "attempts": 0,
    "sent_at": None,
}


def mark_sent(rows: MessageRows) -> MessageRows:
    """Also give every row the same keys, which a bulk insert requires."""
    rows.message["cancelled_at"] = None
    for delivery in rows.deliveries:
        delivery.update(status=DeliveryStatus.SENT, attempts=1, sent_at=delivery["updated_at"])
        delivery.update(cause=None, error=None, claimed_until=None)
    return rows


def update_deliveries(deliveries: list[dict[str, Any]], values: dict[str, Any]) -> None:
    for delivery in deliveries:
        delivery.update(values)


def build_attendance_history(session: Session, school: School, now: datetime) -> list[MessageRows]:
    """Return the messages in tap order."""
    recipients_by_student: dict[UUID, list[Recipient]] = defaultdict(list)
    for recipient in select_recipients(session, school.id, Guardian.notify.is_(True)).recipients:
        for guardian_id, student in zip(recipient.guardian_ids, recipient.students, strict=True):
            own_recipient = Recipient(recipient.email, recipient.name, [guardian_id], [student])
            recipients_by_student[student.id].append(own_recipient)
    events = session.scalars(
        select(AttendanceEvent)
        .where(AttendanceEvent.school_id == school.id, AttendanceEvent.at > now - HISTORY_PERIOD)
        .order_by(AttendanceEvent.at)
    )
    texts = TEXTS[school.language]
    contents = {
        EventType.ARRIVE: (MessageKind.ARRIVAL, texts.arrival),
        EventType.LEAVE: (MessageKind.DEPARTURE, texts.departure),
    }
    return [
        mark_sent(build_message(school, *contents[event.type], recipients, now=event.at, event_id=event.id))
        for event in events
        if (recipients := recipients_by_student[event.student_id])
    ]


def build_staff_history(session: Session, school: School, now: datetime) -> list[MessageRows]:
    def build(kind: MessageKind, text: MailText, recipients: list[Recipient], age: timedelta) -> MessageRows:
        return mark_sent(build_message(school, kind, text, recipients, now=now - age))

    everyone = select_recipients(session, school.id, Student.active.is_(True)).recipients
    candidates = select_recipients(session, school.id, Student.active & (Student.grade == "中3")).recipients

    running = build(MessageKind.BROADCAST, EXAM_COURSE_NOTICE, candidates, timedelta(minutes=1))
    held = {
        "status": DeliveryStatus.QUEUED,
        "sent_at": None,
        "claimed_until": now + RUNNING_BROADCAST_DURATION,
    }
    update_deliveries(running.deliveries[int(len(candidates) * RUNNING_BROADCAST_SENT_RATE) :], held)

    failed = build(MessageKind.PRAISE, PRAISE, candidates[:1], timedelta(minutes=22))
    update_deliveries(failed.deliveries, FAILED)

    cancelled = build(MessageKind.BROADCAST, EXAM_COURSE_NOTICE, everyone, timedelta(minutes=40))
    cancelled.message["cancelled_at"] = cancelled.message["created_at"]
    update_deliveries(cancelled.deliveries, CANCELLED)

    return [
        running,
        failed,
        cancelled,
        build(MessageKind.PRAISE, PRAISE, candidates[-1:], timedelta(days=1)),
        build(MessageKind.BROADCAST, CLOSURE_NOTICE, everyone, timedelta(days=3)),
    ]


def seed_mail(session: Session, school: School, now: datetime) -> None:
    attendance_history = build_attendance_history(session, school, now)
    bounced = attendance_history[-2].deliveries[0]
    bounced.update(BOUNCED)
    session.execute(
        update(Guardian)
        .where(Guardian.id.in_(bounced["guardian_ids"]))
        .values(bounced_at=bounced["updated_at"])
    )
    history = attendance_history + build_staff_history(session, school, now)
    connection = session.connection()
    connection.execute(insert(Message), [rows.message for rows in history])
    connection.execute(insert(Delivery), [delivery for rows in history for delivery in rows.deliveries])
