from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from luxkontor.accounts.routes import router as accounts_router
from luxkontor.analytics.routes import router as analytics_router
from luxkontor.app_links import router as app_links_router
from luxkontor.backoffice.errors import StaffSignInRequiredError
from luxkontor.backoffice.routes import router as backoffice_router
from luxkontor.backoffice.routes.sign_in import redirect_to_staff_sign_in
from luxkontor.body_limit import BodyLimitMiddleware
from luxkontor.cart.routes import router as cart_router
from luxkontor.catalog.media import MEDIA_PATH, MediaFiles
from luxkontor.catalog.product_page import router as product_page_router
from luxkontor.catalog.routes import router as catalog_router
from luxkontor.checkout.routes import router as checkout_router
from luxkontor.database import create_engine, create_session_factory
from luxkontor.error_handlers import ErrorResponse, add_error_handlers
from luxkontor.health import router as health_router
from luxkontor.logs import RequestLogMiddleware
from luxkontor.notifications.routes import router as notifications_router
from luxkontor.orders.routes import router as orders_router
from luxkontor.pages.rendering import STATIC_DIRECTORY
from luxkontor.payments.routes import router as payments_router
from luxkontor.pricing.routes import router as pricing_router
from luxkontor.privacy.routes import router as privacy_router
from luxkontor.projects.routes import router as projects_router
from luxkontor.realtime.hub import EventHub
from luxkontor.realtime.listener import run_event_listener
from luxkontor.services import Services
from luxkontor.settings import Settings
from luxkontor.stock.routes import router as stock_router

# Compressing these again would cost CPU time and remove the Content-Length of a download.
COMPRESSED_CONTENT_TYPES = ("application/pdf", "font/woff2", "image/webp")

# Routes are matched in order, so the most frequent requests come first.
ROUTERS = (
    stock_router,
    catalog_router,
    product_page_router,
    pricing_router,
    orders_router,
    cart_router,
    checkout_router,
    notifications_router,
    projects_router,
    accounts_router,
    payments_router,
    analytics_router,
    privacy_router,
    health_router,
    app_links_router,
    backoffice_router,
)


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_engine(settings.database_url, pool_size=settings.database_pool_size)
    event_hub = EventHub()

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        settings.media_directory.mkdir(parents=True, exist_ok=True)
        async with run_event_listener(settings.database_url, event_hub):
            yield
        await engine.dispose()

    app = FastAPI(
        title="Luxkontor API",
        version=version("luxkontor"),
        lifespan=lifespan,
        # The interactive documentation loads scripts from another host.
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = create_session_factory(engine)
    app.state.autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    app.state.event_hub = event_hub

    add_error_handlers(app)
    app.add_exception_handler(StaffSignInRequiredError, redirect_to_staff_sign_in)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware, minimum_size=2048, compresslevel=3, exclude_content_types=COMPRESSED_CONTENT_TYPES
    )
    app.add_middleware(RequestLogMiddleware)

    for router in ROUTERS:
        app.include_router(router)
    app.mount(MEDIA_PATH, MediaFiles(directory=settings.media_directory, check_dir=False))
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
