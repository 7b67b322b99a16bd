"""Injects faults on loopback and checks that no tap, mail or point is lost. Exits with 1 if a check fails."""

import argparse
import logging
import shutil
import signal
import sys
import tempfile
from collections.abc import Iterator
from pathlib import Path

from faults.check_ins import run_check_ins
from faults.checks import Check, format_checks
from faults.cluster import Cluster, run_cluster
from faults.outage import run_outage

OUTAGE_CONNECTION_COUNTS = (1, 3)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m faults", description=__doc__)
    parser.add_argument(
        "--seed", type=int, default=1, help="selects the order of taps and faults, and the dropped responses"
    )
    return parser.parse_args()


def run_scenarios(cluster: Cluster, seed: int, log_directory: Path) -> Iterator[list[Check]]:
    print("\nCheck-ins during faults", flush=True)
    yield run_check_ins(cluster, seed, log_directory)
    for count in OUTAGE_CONNECTION_COUNTS:
        print(f"\nOne-hour relay outage, SMTP_CONNECTION_COUNT={count}", flush=True)
        yield run_outage(cluster.get_url(f"outage_{count}"), seed, count)


def main() -> None:
    arguments = parse_arguments()
    if shutil.which("pg_config") is None:
        sys.exit("pg_config is not on PATH. Install the PostgreSQL server, which provides it and initdb.")
    # Unwinds the stack, which stops the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    log_directory = Path(tempfile.mkdtemp(prefix="kitayo-faults-"))
    logging.basicConfig(filename=log_directory / "faults.log")
    print(f"Seed {arguments.seed}. Logs are in {log_directory}, which is kept if a check fails.", flush=True)
    failed_checks = []
    with run_cluster(log_directory / "postgresql.log") as cluster:
        for checks in run_scenarios(cluster, arguments.seed, log_directory):
            print(f"\n{format_checks(checks)}", flush=True)
            failed_checks += [check for check in checks if not check.has_passed]
    if failed_checks:
        sys.exit(f"\nFailed: {'; '.join(check.name for check in failed_checks)}")
    shutil.rmtree(log_directory)
    print("\nEvery check passed.")


if __name__ == "__main__":
    main()
