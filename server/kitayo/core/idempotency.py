"""Makes a create request safe to resend."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from kitayo.core.database import Base


class ProcessedRequest(Base):
    """A client-generated id that was accepted. It outlives the row that the request created."""

    __tablename__ = "processed_requests"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)


def claim_request_id(session: Session, school_id: UUID, request_id: UUID) -> bool:
    """Record `request_id` in the current transaction. Return False if it was already recorded.

    A concurrent request with the same id blocks until this transaction ends.
    """
    statement = (
        insert(ProcessedRequest)
        .values(school_id=school_id, id=request_id)
        .on_conflict_do_nothing()
        .returning(ProcessedRequest.id)
    )
    return session.scalar(statement) is not None
