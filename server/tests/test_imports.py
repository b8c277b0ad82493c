"""Imports run from the entry modules to the services, and from there to the models."""

import ast
import re
from graphlib import TopologicalSorter
from pathlib import Path

import clearway

PACKAGE_DIRECTORY = Path(clearway.__file__).parent
ENTRY_MODULE = re.compile(r"__main__|app|(cli|background)\..*|.*[._](route|routers?)")
DATA_MODULE = re.compile(r".*\.(enums|models|schemas)")


def list_imported_names(path):
    """`from clearway.sites import service` gives `sites.service`."""
    return [
        f"{node.module}.{alias.name}".removeprefix("clearway.")
        for node in ast.walk(ast.parse(path.read_bytes()))
        if isinstance(node, ast.ImportFrom) and node.module.startswith("clearway")
        for alias in node.names
    ]


def get_module_name(path):
    return ".".join(path.relative_to(PACKAGE_DIRECTORY).with_suffix("").parts)


def get_package_name(module_name):
    return module_name.partition(".")[0]


PATHS_BY_MODULE = {get_module_name(path): path for path in PACKAGE_DIRECTORY.rglob("*.py")}
IMPORTS = {
    (importer, name if name in PATHS_BY_MODULE else name.rpartition(".")[0])
    for importer, path in PATHS_BY_MODULE.items()
    for name in list_imported_names(path)
    if not ENTRY_MODULE.fullmatch(importer)
}
PACKAGE_IMPORTS = {
    (get_package_name(importer), get_package_name(imported)) for importer, imported in IMPORTS
}


def list_imported_packages(package):
    return {imported for importer, imported in PACKAGE_IMPORTS if importer == package} - {package}


def test_only_entry_modules_import_entry_modules():
    assert [pair for pair in IMPORTS if ENTRY_MODULE.fullmatch(pair[1])] == []


def test_data_modules_import_no_service():
    assert [
        (importer, imported)
        for importer, imported in IMPORTS
        if DATA_MODULE.fullmatch(importer) and imported.endswith(".service")
    ] == []


def test_packages_form_no_cycle():
    graph = {package: list_imported_packages(package) for package, _ in PACKAGE_IMPORTS}

    assert set(TopologicalSorter(graph).static_order()) >= graph.keys()
