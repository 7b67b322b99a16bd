"""The frames that a client sends."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from kitayo.core.schemas import ApiModel


class AuthenticateFrame(ApiModel):
    type: Literal["authenticate"]
    token: str = Field(max_length=4096)


class PingFrame(ApiModel):
    type: Literal["ping"]


class AcknowledgeFrame(ApiModel):
    type: Literal["acknowledge"]
    id: UUID
    count: int = Field(ge=0, lt=2**31)


SESSION_FRAME_ADAPTER: TypeAdapter[PingFrame | AcknowledgeFrame] = TypeAdapter(
    Annotated[PingFrame | AcknowledgeFrame, Field(discriminator="type")]
)
