import ast
import tomllib
from pathlib import Path
from string import Formatter

import pytest

import luxkontor

PACKAGE_DIRECTORY = Path(luxkontor.__file__).parent
LAYERS = [
    {"jobs", "pages"},
    {"mail", "realtime", "catalog"},
    {"accounts"},
    {"pricing", "stock", "notifications", "analytics"},
    {"cart", "projects"},
    {"orders", "imports"},
    {"payments"},
    {"checkout", "privacy"},
    {"backoffice"},
]
LAYER_INDEXES = {domain: index for index, layer in enumerate(LAYERS) for domain in layer}


def find_imported_domains(domain):
    modules = {
        node.module
        for path in (PACKAGE_DIRECTORY / domain).rglob("*.py")
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8")))
        if isinstance(node, ast.ImportFrom) and node.module.startswith("luxkontor.")
    }
    return {module.split(".")[1] for module in modules} & LAYER_INDEXES.keys() - {domain}


def find_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


def test_every_domain_has_a_layer():
    assert {path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py")} == LAYER_INDEXES.keys()


@pytest.mark.parametrize("domain", sorted(LAYER_INDEXES))
def test_domain_imports_only_lower_layers(domain):
    violations = {name for name in find_imported_domains(domain) if LAYER_INDEXES[name] >= LAYER_INDEXES[domain]}

    assert violations == set()


@pytest.mark.parametrize("path", sorted(PACKAGE_DIRECTORY.glob("*/messages.toml")), ids=lambda path: path.parent.name)
def test_messages_have_equal_placeholders_in_both_languages(path):
    messages = tomllib.loads(path.read_text(encoding="utf-8"))

    mismatches = [
        key for key, text in messages.items() if find_placeholders(text["de"]) != find_placeholders(text["en"])
    ]

    assert mismatches == []
