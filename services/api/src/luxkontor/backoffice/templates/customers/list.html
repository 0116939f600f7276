{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_status_badge %}
{% from "backoffice/templates/lists.html" import render_list, render_search_form, render_status_filter with context %}
{% block title %}{{ t("backoffice.customers") }}{% endblock %}
{% block content %}
{{ render_search_form(t("backoffice.customer_search")) }}
{{ render_status_filter(statuses) }}
{% call(row) render_list(["name", "company", "registered_at", "status"], "users", t("backoffice.no_customers")) %}
{% set user, status = row %}
<td>
  <a class="row-link" href="/backoffice/customers/{{ user.id }}">{{ user.display_name }}</a>
  <p class="caption">{{ user.email }}</p>
</td>
<td>
  {% if user.company %}
  {{ user.company.name }}<p class="caption mono">{{ user.company.customer_number }}</p>
  {% else %}
  {{ user.requested_company_name }}<p class="caption">{{ t("backoffice.as_registered") }}</p>
  {% endif %}
</td>
<td class="optional muted amount">{{ format_datetime(user.created_at) }}</td>
<td class="end corner">{{ render_status_badge(status) }}</td>
{% endcall %}
{% endblock %}
