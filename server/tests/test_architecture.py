import re

import pytest

from tests.support import SERVER_DIRECTORY

PACKAGE_DIRECTORY = SERVER_DIRECTORY / "kitayo"
# The order of docs/architecture.md.
DOMAINS = [
    "core",
    "auth",
    "schools",
    "students",
    "points",
    "mail",
    "schedule",
    "attendance",
    "datasets",
    "weather",
    "news",
    "realtime",
]
DOMAIN_IMPORT = re.compile(r"^\s*(?:from|import) kitayo\.(\w+)", re.MULTILINE)


def test_every_package_has_a_position_in_the_domain_order():
    packages = {path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py")}

    assert packages == {*DOMAINS, "migrations"}


@pytest.mark.parametrize("domain", DOMAINS)
def test_only_routers_import_later_domains(domain):
    allowed_domains = DOMAINS[: DOMAINS.index(domain) + 1]

    violations = [
        (path.name, imported_domain)
        for path in (PACKAGE_DIRECTORY / domain).glob("*.py")
        if not path.name.endswith("router.py")
        for imported_domain in DOMAIN_IMPORT.findall(path.read_text(encoding="utf-8"))
        if imported_domain not in allowed_domains
    ]

    assert violations == []
