from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from kitayo.core.database import Base


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lowercase.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Tokens carry this number, so incrementing it revokes them.
    token_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class CodePurpose(StrEnum):
    SIGNUP = "signup"
    PASSWORD_RESET = "password_reset"


class VerificationCode(Base):
    """The latest code mailed to an address."""

    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
