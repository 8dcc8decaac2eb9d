import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import veranda


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `veranda.<domain>.<module_name>` from every domain package that has that module."""
    names = [
        f"veranda.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(veranda.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in names if find_spec(name)]
