"""Fixed-window attempt limits, stored in PostgreSQL so that all server processes share them."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from kitayo.core.database import Base
from kitayo.core.errors import ErrorCode, RateLimitError


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def record_attempt(self, session: Session, subject: str, now: datetime) -> None:
        """Count one attempt by `subject`, and raise RateLimitError if it exceeds max_attempts.

        Commits the session, so that the count survives the rollback of a refused request. Call it before any
        other write.
        """
        session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
        attempt_count = session.execute(
            insert(AttemptCounter)
            .values(key=self._create_key(subject), attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key], set_={"attempt_count": AttemptCounter.attempt_count + 1}
            )
            .returning(AttemptCounter.attempt_count)
        ).scalar_one()
        session.commit()
        if attempt_count > self.max_attempts:
            message = f"More than {self.max_attempts} {self.name} attempts within {self.window}."
            raise RateLimitError(ErrorCode.RATE_LIMITED, message)

    def clear_attempts(self, session: Session, subject: str) -> None:
        session.execute(delete(AttemptCounter).where(AttemptCounter.key == self._create_key(subject)))

    def _create_key(self, subject: str) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()
