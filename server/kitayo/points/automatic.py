"""Points that follow an arrival. The caller holds the student's row lock and publishes the students topic."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from kitayo.core.notify import publish_change
from kitayo.points.models import PointEntry, PointKind
from kitayo.points.totals import recompute_points_totals
from kitayo.schools.models import School


def award_arrival_points(
    session: Session, school: School, student_id: UUID, event_id: UUID, at: datetime
) -> None:
    """Add school.points_per_arrival for the event, which must already be flushed."""
    if school.points_per_arrival == 0:
        return
    session.add(
        PointEntry(
            school_id=school.id,
            student_id=student_id,
            event_id=event_id,
            amount=school.points_per_arrival,
            reason="",
            kind=PointKind.AUTO,
            at=at,
        )
    )
    recompute_points_totals(session, school.id, [student_id])
    publish_change(session, school.id, "points")


def move_arrival_points(session: Session, school_id: UUID, event_id: UUID, at: datetime) -> None:
    """Give the event's entry, if it has one, the event's corrected time."""
    session.execute(update(PointEntry).where(PointEntry.event_id == event_id).values(at=at))
    publish_change(session, school_id, "points")


def revoke_arrival_points(session: Session, school_id: UUID, student_id: UUID, event_id: UUID) -> None:
    """Delete the event's entry, if it has one. Call this before deleting the event, which clears event_id."""
    session.execute(delete(PointEntry).where(PointEntry.event_id == event_id))
    recompute_points_totals(session, school_id, [student_id])
    publish_change(session, school_id, "points")
