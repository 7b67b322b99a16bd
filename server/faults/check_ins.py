"""Check-ins from several kiosks to two servers, in rounds that each meet one fault."""

import random
from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from datetime import UTC, datetime, timedelta
from functools import partial
from pathlib import Path
from typing import NamedTuple

import httpx2
from sqlalchemy import exists, select

from benchmarks.school_client import open_school_client
from dev.database import prepare_database
from faults.audit import audit_events, audit_mails, audit_points
from faults.checks import WAIT_TIMEOUT_SECONDS, Check, poll_until, wait_until
from faults.cluster import FAST_SHUTDOWN, IMMEDIATE_SHUTDOWN, Cluster
from faults.injection import FaultInjector
from faults.kiosk import Kiosk, Outcome
from faults.recovery import RealtimeClient, has_listener_recovered, has_pool_recovered
from faults.relay import StallingRelay
from faults.servers import SERVER_INDEXES, ServerPair, get_from_address
from faults.taps import SCHOOL_SETTINGS, Tap, create_students, create_tap
from kitayo.core.database import create_database_engine, create_session_factory
from kitayo.mail.models import Delivery, DeliveryStatus

KIOSK_COUNT = 8
STUDENT_COUNT = 100
# There are five rounds, so 2,000 taps in all.
TAPS_PER_STUDENT_AND_ROUND = 4
TAP_INTERVAL = timedelta(minutes=3)


class Fault(NamedTuple):
    name: str
    inject: Callable[[], None]
    restarts_database: bool = False


class CheckInScenario:
    def __init__(self, injector: FaultInjector, client: httpx2.Client, seed: int) -> None:
        self._injector = injector
        self._servers = injector.servers
        self._client = client
        self._generator = random.Random(seed)
        self._kiosks = [
            Kiosk(client, self._servers, self._generator.getrandbits(32)) for _ in range(KIOSK_COUNT)
        ]
        # The probe student has no taps, so a change that lists their id comes from the probe's write.
        self._probe_student, *self._students = create_students(client, STUDENT_COUNT + 1)
        self._taps: list[Tap] = []
        self._mail_count_after_fault = 0
        self._unrecovered_counts: Counter[str] = Counter()

    def run(self) -> list[Check]:
        faults = self._list_faults()
        self._generator.shuffle(faults)
        start_time = datetime.now(UTC) - len(faults) * TAPS_PER_STUDENT_AND_ROUND * TAP_INTERVAL
        for round_index, fault in enumerate(faults):
            print(f"Round {round_index + 1} of {len(faults)}: {fault.name}", flush=True)
            self._run_round(fault, self._create_taps(round_index, start_time))
        print("Waiting for the retries", flush=True)
        poll_until(self._is_all_mail_sent)
        return self._audit()

    def _list_faults(self) -> list[Fault]:
        restart_database = self._injector.restart_database
        return [
            *(
                Fault(f"kill server {index}", partial(self._injector.kill_server, index))
                for index in SERVER_INDEXES
            ),
            Fault("restart PostgreSQL", partial(restart_database, FAST_SHUTDOWN), restarts_database=True),
            Fault("crash PostgreSQL", partial(restart_database, IMMEDIATE_SHUTDOWN), restarts_database=True),
            Fault("stall the relay", self._injector.stall_relay),
        ]

    def _create_taps(self, round_index: int, start_time: datetime) -> list[Tap]:
        """Shuffled, so that one student's taps arrive out of order and from several kiosks at once."""
        first_number = round_index * TAPS_PER_STUDENT_AND_ROUND
        taps = [
            create_tap(student, number, start_time + number * TAP_INTERVAL)
            for student in self._students
            for number in range(first_number, first_number + TAPS_PER_STUDENT_AND_ROUND)
        ]
        self._generator.shuffle(taps)
        return taps

    def _run_round(self, fault: Fault, taps: Sequence[Tap]) -> None:
        trigger_count = len(self._taps) + len(taps) * self._generator.uniform(0.2, 0.5)
        self._taps += taps
        with ExitStack() as stack:
            if fault.restarts_database:
                stack.enter_context(self._check_recovery())
            stack.enter_context(self._send_taps(taps))
            wait_until(
                lambda: sum(kiosk.finished_count for kiosk in self._kiosks) >= trigger_count,
                f"{trigger_count:.0f} taps to be sent",
            )
            fault.inject()
            self._mail_count_after_fault = len(self._injector.relay.get_mails())

    @contextmanager
    def _send_taps(self, taps: Sequence[Tap]) -> Iterator[None]:
        with ThreadPoolExecutor(KIOSK_COUNT) as executor:
            futures = [
                executor.submit(kiosk.send_taps, taps[index::KIOSK_COUNT])
                for index, kiosk in enumerate(self._kiosks)
            ]
            try:
                yield
                for future in futures:
                    future.result(WAIT_TIMEOUT_SECONDS)
            except BaseException:
                for kiosk in self._kiosks:
                    kiosk.stop_requested.set()
                raise

    @contextmanager
    def _check_recovery(self) -> Iterator[None]:
        """Probe the same processes that were running before the fault."""
        urls = [self._servers.processes[index].url for index in SERVER_INDEXES]
        with RealtimeClient(self._client, urls[0]) as first, RealtimeClient(self._client, urls[1]) as second:
            yield
            for index, realtime_client in enumerate([first, second]):
                self._unrecovered_counts.update(
                    pool=not has_pool_recovered(self._client, urls[index]),
                    listener=not has_listener_recovered(
                        realtime_client, self._client, urls[1 - index], self._probe_student.id
                    ),
                    worker=not poll_until(partial(self._has_sent_mail_since_fault, index)),
                )

    def _has_sent_mail_since_fault(self, index: int) -> bool:
        mails = self._injector.relay.get_mails()[self._mail_count_after_fault :]
        return any(get_from_address(index).encode() in mail.content for mail in mails)

    def _is_all_mail_sent(self) -> bool:
        with self._injector.session_factory() as session:
            return not session.scalar(select(exists().where(Delivery.status != DeliveryStatus.SENT)))

    def _audit(self) -> list[Check]:
        outcomes = sum((kiosk.outcomes for kiosk in self._kiosks), Counter[Outcome]())
        retried_count = outcomes[Outcome.NETWORK_ERROR] + outcomes[Outcome.UNAVAILABLE]
        with self._injector.session_factory() as session:
            return [
                Check("Taps acknowledged", outcomes[Outcome.ACCEPTED], expected=len(self._taps)),
                Check("Responses dropped", outcomes[Outcome.RESPONSE_DROPPED], expected=None),
                Check("Requests retried after a network error or 503", retried_count, expected=None),
                Check("Responses with status 500", outcomes[Outcome.INTERNAL_ERROR]),
                *audit_events(session, self._taps),
                *audit_mails(self._taps, self._injector.relay.get_mails(), self._injector.in_flight_counts),
                *audit_points(session, self._taps),
                Check("Connection pools not recovered", self._unrecovered_counts["pool"]),
                Check("Listeners or WebSockets not recovered", self._unrecovered_counts["listener"]),
                Check("Mail workers not recovered", self._unrecovered_counts["worker"]),
            ]


def run_check_ins(cluster: Cluster, seed: int, log_directory: Path) -> list[Check]:
    database_url = cluster.get_url("check_ins")
    prepare_database(database_url)
    engine = create_database_engine(database_url)
    with ExitStack() as stack:
        stack.callback(engine.dispose)
        relay = stack.enter_context(StallingRelay())
        servers = stack.enter_context(ServerPair(database_url, relay.port, log_directory))
        for index in SERVER_INDEXES:
            servers.start(index)
        client = stack.enter_context(open_school_client(servers.processes[0]))
        client.timeout = httpx2.Timeout(WAIT_TIMEOUT_SECONDS)
        client.patch("/school", json=SCHOOL_SETTINGS).raise_for_status()
        injector = FaultInjector(cluster, servers, relay, create_session_factory(engine))
        return CheckInScenario(injector, client, seed).run()
