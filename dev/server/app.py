from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.fakes.mail import FakeMailService
from dev.server.fakes.payment import FakePaymentService
from dev.server.fakes.push_gateway import FakePushGateway
from dev.server.routes import router
from dev.server.routes.analytics import EventCounter, EventCountMiddleware
from dev.server.settings import FAKES_PATH, PAYMENT_SECRET
from luxkontor.app import create_app
from luxkontor.services import Services
from luxkontor.settings import Settings


def create_dev_app(settings: Settings, services: Services) -> FastAPI:
    """Create the real application and add the /dev routes, the fakes and CORS for the browser preview."""
    app = create_app(settings, services)

    app.state.fake_mail_service = FakeMailService()
    app.mount(f"{FAKES_PATH}/mail", app.state.fake_mail_service.app)

    payment_path = f"{FAKES_PATH}/payment"
    app.mount(payment_path, FakePaymentService(settings.public_url + payment_path, PAYMENT_SECRET).app)
    app.state.fake_push_gateway = FakePushGateway()
    app.mount(f"{FAKES_PATH}/push", app.state.fake_push_gateway.app)

    app.state.event_counter = EventCounter()
    app.add_middleware(EventCountMiddleware, counter=app.state.event_counter)

    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
