from decimal import Decimal
from itertools import count
from uuid import uuid4

from dev.server.accounts import get_test_password_hash
from luxkontor.accounts.dependencies import Customer
from luxkontor.accounts.models import Address, Company, User, UserRole
from luxkontor.catalog.models import Category, Product, Variant
from luxkontor.checkout.schemas import CheckoutLine, CheckoutRequest
from luxkontor.checkout.service import check_out_cart
from luxkontor.checkout.totals import price_checkout_lines
from luxkontor.database import get_current_time
from luxkontor.orders.state_machine import update_order_status
from luxkontor.orders.values import OrderStatus
from luxkontor.pricing.models import CustomerPrice
from luxkontor.stock.models import StockLevel


class Factory:
    """Commits rows with valid defaults. Keyword arguments override columns."""

    def __init__(self, session_factory):
        self.session_factory = session_factory
        self.numbers = count(1)

    async def insert_row(self, row):
        async with self.session_factory.begin() as session:
            session.add(row)
        return row

    async def create_company(self, **columns):
        defaults = {"name": "Test GmbH", "customer_number": f"K-{next(self.numbers)}", "invoice_allowed": True}
        return await self.insert_row(Company(**defaults | columns))

    async def create_user(self, *, company=None, **columns):
        defaults = {
            "email": f"user{next(self.numbers)}@example.com",
            "password_hash": get_test_password_hash(),
            "display_name": "Test User",
            "role": UserRole.CUSTOMER if company else UserRole.PENDING,
            "email_verified_at": get_current_time(),
        }
        return await self.insert_row(User(company=company, **defaults | columns))

    async def create_address(self, company, **columns):
        defaults = {"label": "Lager", "street": "Teststraße 1", "zip": "20457", "city": "Hamburg", "country": "DE"}
        return await self.insert_row(Address(company_id=company.id, **defaults | columns))

    async def create_product(self, **columns):
        category = await self.insert_row(Category(name_de="Innen", name_en="Indoor"))
        defaults = {
            "article_no": f"P-{next(self.numbers)}",
            "category_id": category.id,
            "name_de": "Einbauleuchte",
            "name_en": "Recessed luminaire",
            "list_price": Decimal("100.00"),
        }
        return await self.insert_row(Product(**defaults | columns))

    async def create_variant(self, *, product=None, list_price="100.00", **columns):
        product = product or await self.create_product(list_price=Decimal(list_price))
        defaults = {"article_no": f"V-{next(self.numbers)}"}
        return await self.insert_row(Variant(product_id=product.id, **defaults | columns))

    async def create_price(self, variant, net_price, *, price_list_id="INSTALLER", **columns):
        return await self.insert_row(
            CustomerPrice(
                price_list_id=price_list_id, article_no=variant.article_no, net_price=Decimal(net_price), **columns
            )
        )

    async def create_stock(self, variant, **columns):
        return await self.insert_row(StockLevel(article_no=variant.article_no, **columns))

    async def create_order(self, user, *, variant=None, quantity=1, payment="invoice", **request_fields):
        variant = variant or await self.create_variant()
        address = await self.create_address(user.company)
        customer = Customer(user, user.company)
        lines = [CheckoutLine(article_no=variant.article_no, quantity=quantity)]
        async with self.session_factory.begin() as session:
            totals = await price_checkout_lines(session, customer, lines)
            request = CheckoutRequest(
                idempotency_key=uuid4().hex,
                lines=lines,
                address_id=address.id,
                payment=payment,
                expected_gross=totals.gross,
                **request_fields,
            )
            return await check_out_cart(session, customer, request)

    async def advance_order(self, order, *statuses, tracking=None):
        for status in statuses:
            async with self.session_factory.begin() as session:
                order = await update_order_status(
                    session, order_id=order.id, status=OrderStatus(status), tracking=tracking
                )
        return order
