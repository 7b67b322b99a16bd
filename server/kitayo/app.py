"""Assembles the API and its background work."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from fastapi import FastAPI

import kitayo.models  # noqa: F401
from kitayo.attendance.activity_router import router as student_activity_router
from kitayo.attendance.late_alerts import schedule_late_alerts
from kitayo.attendance.report_router import router as report_router
from kitayo.attendance.router import router as events_router
from kitayo.attendance.today_router import router as today_router
from kitayo.auth.router import router as auth_router
from kitayo.core.clock import Clock, SystemClock
from kitayo.core.database import create_database_engine, create_session_factory
from kitayo.core.error_handlers import ErrorResponse, register_error_handlers
from kitayo.core.feeds import FeedClient, FeedRefresher, HttpFeedClient, refresh_periodically
from kitayo.core.health import router as health_router
from kitayo.core.middleware import register_middleware
from kitayo.core.notify import NotificationListener
from kitayo.core.settings import Settings
from kitayo.core.smtp import MailTransport, SmtpTransport
from kitayo.datasets.router import router as datasets_router
from kitayo.mail.background import run_mail_jobs
from kitayo.mail.router import router as mail_router
from kitayo.mail.template_router import router as templates_router
from kitayo.news.router import router as news_router
from kitayo.news.service import NewsService
from kitayo.points.router import router as points_router
from kitayo.realtime.hub import RealtimeHub
from kitayo.realtime.router import router as realtime_router
from kitayo.schedule.router import router as schedule_router
from kitayo.schools.router import router as school_router
from kitayo.students.promotion_router import router as promotion_router
from kitayo.students.router import router as students_router
from kitayo.weather.router import router as weather_router
from kitayo.weather.service import WeatherService

ROUTERS = (
    health_router,
    auth_router,
    school_router,
    students_router,
    points_router,
    templates_router,
    mail_router,
    schedule_router,
    events_router,
    realtime_router,
    student_activity_router,
    today_router,
    report_router,
    promotion_router,
    weather_router,
    news_router,
    datasets_router,
)


def create_smtp_transport(settings: Settings) -> SmtpTransport:
    return SmtpTransport(
        host=settings.smtp_host,
        port=settings.smtp_port,
        from_address=settings.mail_from_address,
        security=settings.smtp_security,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
    )


def create_app(
    settings: Settings,
    *,
    clock: Clock | None = None,
    mail_transport: MailTransport | None = None,
    feed_client: FeedClient | None = None,
) -> FastAPI:
    """Create the application. Background work runs only during its lifespan."""
    clock = clock or SystemClock()
    mail_transport = mail_transport or create_smtp_transport(settings)
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    feed_refresher = FeedRefresher(feed_client or HttpFeedClient(), clock)
    weather_service = WeatherService(settings.weather_feed_url, feed_refresher, session_factory, clock)
    news_service = NewsService(settings.news_feed_url, feed_refresher, session_factory, clock)

    @asynccontextmanager
    async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
        listener = NotificationListener(settings.database_url)
        scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        with ExitStack() as stack:
            stack.callback(engine.dispose)
            stack.enter_context(run_mail_jobs(settings, mail_transport, clock, listener, scheduler))
            app.state.realtime_hub.listen(listener)

            feed_refresh = refresh_periodically(
                weather_service.refresh_school_forecasts, news_service.get_news
            )
            stack.callback(asyncio.create_task(feed_refresh).cancel)
            schedule_late_alerts(scheduler, session_factory, clock)

            # Subscriptions and jobs are registered above this line.
            stack.enter_context(listener)
            scheduler.start()
            stack.callback(scheduler.shutdown)
            yield

    app = FastAPI(
        title="Kitayo API",
        version="1.0.0",
        lifespan=run_background_work,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.clock = clock
    app.state.mail_transport = mail_transport
    app.state.realtime_hub = RealtimeHub()
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.weather_service = weather_service
    app.state.news_service = news_service
    register_error_handlers(app)
    register_middleware(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
