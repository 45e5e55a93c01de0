import re
from graphlib import TopologicalSorter
from pathlib import Path

import callwrap

SOURCE_DIRECTORY = Path(callwrap.__file__).parent
IMPORT_PATTERN = re.compile(r"^(?:from|import) callwrap(?:\.| import )(\w+)", re.MULTILINE)


def test_packages_have_no_import_cycle():
    sorter = TopologicalSorter()
    for path in SOURCE_DIRECTORY.rglob("*.py"):
        package_name = path.relative_to(SOURCE_DIRECTORY).parts[0].removesuffix(".py")
        sorter.add(package_name, *set(IMPORT_PATTERN.findall(path.read_text())) - {package_name})

    # Raises a CycleError that names the packages.
    package_names = list(sorter.static_order())

    assert package_names.index("users") < package_names.index("routes")
