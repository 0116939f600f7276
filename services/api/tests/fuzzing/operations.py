"""The OpenAPI operation of every route, including the pages and forms that openapi.json omits."""

from fastapi.openapi.utils import get_openapi
from fastapi.routing import RouteContext, iter_route_contexts

from luxkontor.accounts.authorization import Authorization
from luxkontor.accounts.forms import CredentialsForm, DeletionForm, EmailForm, NewPasswordForm, RegistrationForm
from luxkontor.app import ROUTERS
from luxkontor.backoffice.companies import CompanyFields
from luxkontor.backoffice.news import NewsDraft
from luxkontor.backoffice.routes.account import PasswordChangeForm
from luxkontor.backoffice.routes.api_keys import ApiKeyForm
from luxkontor.backoffice.routes.customers import ApprovalForm
from luxkontor.backoffice.routes.orders import StatusForm


class DocumentedRoute(RouteContext):
    include_in_schema = True


ROUTES = [DocumentedRoute(**vars(route)) for router in ROUTERS for route in iter_route_contexts(router.routes)]
DOCUMENT = get_openapi(title="All routes", version="1", routes=ROUTES)
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

# Pages parse this query and these forms in the handler, so their operations do not describe them.
AUTHORIZATION_SCHEMA = Authorization.model_json_schema()
FORM_CLASSES = {
    "POST /account/delete": DeletionForm,
    "POST /auth/forgot-password": EmailForm,
    "POST /auth/register": RegistrationForm,
    "POST /auth/reset-password": NewPasswordForm,
    "POST /auth/sign-in": CredentialsForm,
    "POST /auth/verify-email": NewPasswordForm,
    "POST /backoffice/account": PasswordChangeForm,
    "POST /backoffice/api-keys": ApiKeyForm,
    "POST /backoffice/companies/new": CompanyFields,
    "POST /backoffice/companies/{id}": CompanyFields,
    "POST /backoffice/customers/{id}/approve": ApprovalForm,
    "POST /backoffice/news/new": NewsDraft,
    "POST /backoffice/orders/{id}": StatusForm,
}
FORM_SCHEMAS = {route: form_class.model_json_schema() for route, form_class in FORM_CLASSES.items()}
COMPONENT_SCHEMAS = DOCUMENT["components"]["schemas"] | {
    name: definition for schema in FORM_SCHEMAS.values() for name, definition in schema.get("$defs", {}).items()
}
