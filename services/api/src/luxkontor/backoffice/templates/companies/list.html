{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "backoffice/templates/lists.html" import render_list, render_search_form with context %}
{% block title %}{{ t("backoffice.companies") }}{% endblock %}
{% block actions %}<a class="button" href="/backoffice/companies/new">{{ render_icon("plus") }}{{ t("backoffice.new_company") }}</a>{% endblock %}
{% block content %}
{{ render_search_form(t("backoffice.company_search")) }}
{% call(row) render_list(["company", "price_list", "vat", "payment"], "building", t("backoffice.no_companies")) %}
{% set company = row[0] %}
<td>
  <a class="row-link" href="/backoffice/companies/{{ company.id }}">{{ company.name }}</a>
  <p class="caption mono">{{ company.customer_number }}</p>
</td>
<td class="{{ 'mono' if company.price_list_id else 'muted' }}">{{ company.price_list_id or t("backoffice.list_prices") }}</td>
<td class="optional amount">{{ t("backoffice.percent", value=format_number(company.vat_rate * 100)) }}</td>
<td class="end">
  <span class="badge {{ 'success' if company.invoice_allowed }}">{{ t("backoffice.invoice_allowed" if company.invoice_allowed else "backoffice.online_only") }}</span>
</td>
{% endcall %}
{% endblock %}
