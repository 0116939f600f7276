"""Production entry point of the API: uvicorn luxkontor.main:app"""

from luxkontor.app import create_app
from luxkontor.logs import configure_logging
from luxkontor.services import create_production_services
from luxkontor.settings import ProductionSettings, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(settings, create_production_services(settings))
