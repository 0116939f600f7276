"""Production entry point of the worker: python -m luxkontor.worker"""

import asyncio
from functools import partial

from luxkontor.accounts.cleanup import delete_expired_account_data
from luxkontor.accounts.link_requests import process_link_requests
from luxkontor.analytics.service import delete_expired_events
from luxkontor.backoffice.news import deliver_queued_news
from luxkontor.cart.changes import delete_old_cart_changes
from luxkontor.database import SessionFactory, create_engine, create_session_factory
from luxkontor.imports.runs.jobs import run_import_jobs
from luxkontor.imports.runs.service import discard_expired_runs
from luxkontor.jobs.scheduler import PeriodicTask, run_periodic_tasks
from luxkontor.logs import configure_logging
from luxkontor.mail.service import send_queued_mail
from luxkontor.notifications.push_delivery import send_bulk_pushes, send_order_pushes
from luxkontor.orders.status_mails import send_order_mails
from luxkontor.payments.expiry import cancel_expired_orders
from luxkontor.projects.changes import delete_old_project_changes
from luxkontor.services import Services, create_production_services
from luxkontor.settings import ProductionSettings, Settings, load_settings
from luxkontor.tables import load_metadata

# The number of simultaneous gateway calls in each of the two push queues.
PUSH_CONCURRENCY = 8


def create_tasks(settings: Settings, services: Services, session_factory: SessionFactory) -> list[PeriodicTask]:
    return [
        PeriodicTask(partial(deliver_queued_news, session_factory), interval_seconds=1),
        PeriodicTask(partial(process_link_requests, session_factory, settings.public_url), interval_seconds=1),
        PeriodicTask(partial(delete_expired_account_data, session_factory), interval_seconds=900),
        PeriodicTask(partial(run_import_jobs, session_factory, settings), interval_seconds=0.5),
        PeriodicTask(partial(discard_expired_runs, session_factory), interval_seconds=3600),
        PeriodicTask(partial(delete_expired_events, session_factory), interval_seconds=3600),
        PeriodicTask(
            partial(send_queued_mail, session_factory, services.mail_sender), interval_seconds=1, concurrency=2
        ),
        PeriodicTask(
            partial(send_order_mails, session_factory, settings, services.mail_sender),
            interval_seconds=1,
            concurrency=2,
        ),
        PeriodicTask(
            partial(send_order_pushes, session_factory, services.push_gateway),
            interval_seconds=0.25,
            concurrency=PUSH_CONCURRENCY,
        ),
        PeriodicTask(
            partial(send_bulk_pushes, session_factory, services.push_gateway),
            interval_seconds=1,
            concurrency=PUSH_CONCURRENCY,
        ),
        PeriodicTask(partial(cancel_expired_orders, session_factory), interval_seconds=10),
        PeriodicTask(partial(delete_old_cart_changes, session_factory), interval_seconds=86400),
        PeriodicTask(partial(delete_old_project_changes, session_factory), interval_seconds=86400),
    ]


async def run_worker(settings: Settings, services: Services) -> None:
    """Run the background tasks until cancelled. Any number of workers can run at the same time."""
    load_metadata()
    # A gateway call holds a connection. With these additional ones, a slow gateway cannot block the other tasks.
    engine = create_engine(settings.database_url, pool_size=settings.database_pool_size + 2 * PUSH_CONCURRENCY)
    try:
        await run_periodic_tasks(create_tasks(settings, services, create_session_factory(engine)))
    finally:
        await engine.dispose()


def main() -> None:
    configure_logging()
    settings = load_settings(ProductionSettings)
    asyncio.run(run_worker(settings, create_production_services(settings)))


if __name__ == "__main__":
    main()
