"""The production app with development stand-ins passed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.feeds import NEWS_FEED_URL, WEATHER_FEED_URL, StandInFeedClient
from dev.operator_routes import router as operator_router
from dev.settings import create_dev_settings
from dev.sink_routes import create_sink_router
from dev.smtp_sink import SmtpSink
from kitayo.app import create_app
from kitayo.core.clock import SystemClock


def create_dev_app(database_url: str, sink: SmtpSink) -> FastAPI:
    app = create_app(
        create_dev_settings(database_url, weather_feed_url=WEATHER_FEED_URL, news_feed_url=NEWS_FEED_URL),
        mail_transport=sink.create_transport(),
        feed_client=StandInFeedClient(SystemClock()),
    )
    app.include_router(operator_router, prefix="/dev", include_in_schema=False)
    app.include_router(create_sink_router(sink), prefix="/dev", include_in_schema=False)
    # The browser preview is served from another port. The app reads Date to detect a wrong device clock.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Content-Disposition"],
    )
    return app
