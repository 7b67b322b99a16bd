"""Keyset pagination, newest first, over a (timestamp, id) pair."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from kitayo.core.errors import ErrorCode, InvalidInputError
from kitayo.core.schemas import Timestamp

ModelT = TypeVar("ModelT")

DEFAULT_PAGE_SIZE = 50
Cursor = Annotated[str | None, Query(max_length=100, description="`nextCursor` of the previous page.")]
PageSize = Annotated[int, Query(ge=1, le=200)]

CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return "_".join(CURSOR_ADAPTER.dump_python((timestamp, row_id), mode="json"))


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError:
        raise InvalidInputError(ErrorCode.INVALID_VALUE, "cursor is malformed.", field="cursor") from None


def fetch_page(
    session: Session,
    statement: Select[ModelT],
    timestamp_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    limit: int,
) -> tuple[Sequence[ModelT], str | None]:
    """Return up to `limit` rows of `statement` after `cursor`, and the cursor of the next page."""
    if cursor is not None:
        timestamp, row_id = decode_cursor(cursor)
        statement = statement.where(
            tuple_(timestamp_column, id_column) < tuple_(literal(timestamp), literal(row_id))
        )
    rows = session.scalars(
        statement.order_by(timestamp_column.desc(), id_column.desc()).limit(limit + 1)
    ).all()
    if len(rows) <= limit:
        return rows, None
    last_row = rows[limit - 1]
    return rows[:limit], encode_cursor(
        getattr(last_row, timestamp_column.key), getattr(last_row, id_column.key)
    )
