"""Imports every module that declares tables, so that `metadata` is complete."""

# ruff: noqa: F401
import kitayo.attendance.models
import kitayo.auth.models
import kitayo.core.idempotency
import kitayo.core.rate_limit
import kitayo.mail.models
import kitayo.news.models
import kitayo.points.models
import kitayo.schedule.models
import kitayo.schools.models
import kitayo.students.models
import kitayo.weather.models
from kitayo.core.database import Base

metadata = Base.metadata
