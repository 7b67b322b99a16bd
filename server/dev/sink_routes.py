"""Lets end-to-end tests read the sink's mail and make it fail."""

from fastapi import APIRouter

from dev.smtp_sink import SinkMode, SmtpSink
from kitayo.core.schemas import ApiModel


class SinkModeChange(ApiModel):
    address: str
    mode: SinkMode


def create_sink_router(sink: SmtpSink) -> APIRouter:
    router = APIRouter()

    @router.get("/mails")
    def list_mails(to: str | None = None) -> dict[str, list[dict[str, str | None]]]:
        items = [
            {
                "to": mail.to,
                "from": mail.get_header("From"),
                "replyTo": mail.get_header("Reply-To"),
                "subject": mail.subject,
                "body": mail.body,
                "messageId": mail.get_header("Message-ID"),
            }
            for mail in sink.get_mails(to)
        ]
        return {"items": items}

    @router.post("/sink", status_code=204)
    def set_sink_mode(body: SinkModeChange) -> None:
        sink.set_mode(body.address, body.mode)

    return router
