"""The faults. Each method returns once its fault has ended."""

import signal
import time
from collections import Counter
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from faults.checks import wait_until
from faults.cluster import Cluster
from faults.relay import StallingRelay
from faults.servers import ServerPair
from kitayo.core.database import SessionFactory
from kitayo.core.smtp import SmtpTransport
from kitayo.mail.models import Delivery

DATABASE_DOWNTIME_SECONDS = 3
# Outlasts the SMTP timeout, which also outlasts an unextended claim.
STALL_SECONDS = SmtpTransport.timeout_seconds + 5


@dataclass
class FaultInjector:
    cluster: Cluster
    servers: ServerPair
    relay: StallingRelay
    session_factory: SessionFactory
    # By delivery id, the number of faults during which a worker had claimed it.
    in_flight_counts: Counter[UUID] = field(default_factory=Counter)

    def kill_server(self, index: int) -> None:
        self.servers.kill(index)
        self._record_deliveries_in_flight()
        self.servers.start(index)

    def restart_database(self, shutdown_signal: signal.Signals) -> None:
        """The downtime is shorter than a claim, so no repeated mail is attributed to this fault."""
        self.cluster.stop(shutdown_signal)
        time.sleep(DATABASE_DOWNTIME_SECONDS)
        self.cluster.start()

    def stall_relay(self) -> None:
        with self.relay.stall_replies():
            wait_until(lambda: self.relay.withheld_count, "a mail to reach the stalled relay")
            time.sleep(STALL_SECONDS / 2)
            self._record_deliveries_in_flight()
            time.sleep(STALL_SECONDS / 2)

    def _record_deliveries_in_flight(self) -> None:
        with self.session_factory() as session:
            self.in_flight_counts.update(
                session.scalars(select(Delivery.id).where(Delivery.claimed_until.is_not(None)))
            )
