{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_address, render_back_link %}
{% from "backoffice/templates/forms.html" import render_form with context %}
{% block title %}{{ company.name }}{% endblock %}
{% block back_link %}{{ render_back_link("/backoffice/companies", t("backoffice.companies")) }}{% endblock %}
{% block actions %}
<a class="button secondary" href="/backoffice/orders?{{ {'search': company.customer_number ~ ' ' ~ company.name} | urlencode }}">{{ t("backoffice.show_orders") }}</a>
{% endblock %}
{% block content %}
{% if company.price_list_id and company.price_list_id not in price_list_ids %}
<p class="notice warning">{{ t("backoffice.empty_price_list", price_list=company.price_list_id) }}</p>
{% endif %}
<div class="columns">
  {% call render_form(class="card stack") %}
  <h2>{{ t("backoffice.company_terms") }}</h2>
  {% include "backoffice/templates/companies/fields.html" %}
  <div class="cluster"><button class="button">{{ t("backoffice.save") }}</button></div>
  {% endcall %}
  <div class="stack">
    <section class="card stack">
      <h2>{{ t("backoffice.company_users") }}</h2>
      {% for user in users %}
      <div><a href="/backoffice/customers/{{ user.id }}">{{ user.display_name }}</a><p class="caption">{{ user.email }}</p></div>
      {% else %}
      <p class="muted">{{ t("backoffice.no_company_users") }}</p>
      {% endfor %}
    </section>
    <section class="card stack">
      <h2>{{ t("backoffice.delivery_addresses") }}</h2>
      {% for address in addresses %}
      <p>{{ render_address(address) }}</p>
      {% else %}
      <p class="muted">{{ t("backoffice.no_addresses") }}</p>
      {% endfor %}
    </section>
  </div>
</div>
{% endblock %}
