{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_back_link %}
{% from "backoffice/templates/forms.html" import render_form with context %}
{% block title %}{{ t("backoffice.new_company") }}{% endblock %}
{% block back_link %}
{% if user %}
{{ render_back_link("/backoffice/customers/" ~ user.id, user.display_name) }}
{% else %}
{{ render_back_link("/backoffice/companies", t("backoffice.companies")) }}
{% endif %}
{% endblock %}
{% block content %}
{% call render_form(class="card stack narrow") %}
{% if user %}<p class="notice info">{{ t("backoffice.new_company_for_user", name=user.display_name, email=user.email) }}</p>{% endif %}
{% include "backoffice/templates/companies/fields.html" %}
<div class="cluster"><button class="button">{{ t("backoffice.create_and_approve" if user else "backoffice.create_company") }}</button></div>
{% endcall %}
{% endblock %}
