{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_status_badge %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "backoffice/templates/lists.html" import render_list, render_search_form, render_status_filter with context %}
{% from "pages/templates/forms.html" import render_field %}
{% block title %}{{ t("backoffice.orders") }}{% endblock %}
{% block actions %}
{% if page.rows %}
<a class="button secondary" href="/backoffice/orders/export?{{ request.url.query }}">{{ render_icon("download") }}{{ t("backoffice.export_csv") }}</a>
{% endif %}
{% endblock %}
{% block content %}
{% call render_search_form(t("backoffice.order_search")) %}
{{ render_field("startDate", t("backoffice.start_date"), type="date", value=query.start_date or "", required=false, max="9999-12-31") }}
{{ render_field("endDate", t("backoffice.end_date"), type="date", value=query.end_date or "", required=false, max="9999-12-31") }}
{% endcall %}
{{ render_status_filter(statuses) }}
{% call(row) render_list(["order", "company", "payment", "status", "gross"], "package", t("backoffice.no_orders")) %}
{% set order, company = row %}
<td>
  <a class="row-link mono amount" href="/backoffice/orders/{{ order.id }}">{{ order.number }}</a>
  <p class="caption">{{ format_datetime(order.created_at) }}</p>
</td>
<td class="full-width">
  <strong>{{ company.name }}</strong>
  <p class="caption">{{ [company.customer_number, order.reference] | select | join(" · ") }}</p>
</td>
<td class="optional muted">{{ t("backoffice.payment_" ~ order.payment) }}</td>
<td>{{ render_status_badge(order.status) }}</td>
<td class="end amount"><strong>{{ format_money(order.gross) }}</strong></td>
{% endcall %}
{% endblock %}
