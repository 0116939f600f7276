from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from luxkontor.database import Base


def load_metadata() -> MetaData:
    """Import the models.py of every domain and return the metadata of all tables."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"luxkontor.{path.parent.name}.models")
    return Base.metadata
