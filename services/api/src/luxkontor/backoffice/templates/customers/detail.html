{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_back_link, render_status_badge %}
{% from "backoffice/templates/forms.html" import render_confirmation, render_form with context %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "backoffice/templates/lists.html" import render_pagination, render_search_form with context %}
{% block title %}{{ user.display_name }}{% endblock %}
{% block back_link %}{{ render_back_link("/backoffice/customers", t("backoffice.customers")) }}{% endblock %}
{% block badges %}{{ render_status_badge(status) }}{% endblock %}
{% block actions %}
{% set action = {"pending": "reject", "approved": "withdraw"}.get(status) %}
{% if action %}
{{ render_confirmation(action, t("backoffice." ~ action), t("backoffice." ~ action ~ "_title", name=user.display_name), t("backoffice." ~ action ~ "_text"), request.url.path ~ "/" ~ action) }}
{% endif %}
{% endblock %}
{% block content %}
{% set action = "change_company" if user.company else "approve" %}
<div class="columns aside-first">
  <section class="card stack">
    <h2>{{ t("backoffice.account") }}</h2>
    <dl class="details">
      {% if user.company %}
      <dt>{{ t("backoffice.company") }}</dt><dd><a href="/backoffice/companies/{{ user.company.id }}">{{ user.company.name }}</a></dd>
      {% endif %}
      <dt>{{ t("backoffice.verified_email") }}</dt><dd>{{ user.email }}</dd>
      <dt>{{ t("backoffice.requested_company") }}</dt><dd>{{ user.requested_company_name or "–" }}</dd>
      <dt>{{ t("backoffice.requested_customer_number") }}</dt><dd class="mono">{{ user.requested_customer_number or "–" }}</dd>
      <dt>{{ t("backoffice.language") }}</dt><dd>{{ t("backoffice.language_" ~ user.language) }}</dd>
      <dt>{{ t("backoffice.registered_at") }}</dt><dd>{{ format_datetime(user.created_at) }}</dd>
    </dl>
  </section>
  <section class="card stack">
    <div><h2>{{ t("backoffice." ~ action ~ "_heading") }}</h2><p class="caption">{{ t("backoffice." ~ action ~ "_hint") }}</p></div>
    {% if page.page_count > 1 or query.search %}{{ render_search_form(t("backoffice.company_search")) }}{% endif %}
    {% call render_form(action=request.url.path ~ "/approve", class="stack") %}
    {% if page.rows %}
    <fieldset class="choices">
      <legend class="visually-hidden">{{ t("backoffice.company") }}</legend>
      {% for company, is_match in page.rows %}
      <label class="checkbox">
        <input type="radio" name="companyId" value="{{ company.id }}" required>
        <span class="row">
          <span><strong>{{ company.name }}</strong><br><span class="caption mono">{{ company.customer_number }}</span></span>
          {% if is_match %}<span class="badge info">{{ t("backoffice.matches_registration") }}</span>{% endif %}
        </span>
      </label>
      {% endfor %}
    </fieldset>
    {{ render_pagination() }}
    {% else %}
    <p class="notice">{{ t("backoffice.no_company_choices") }}</p>
    {% endif %}
    <div class="cluster">
      {% if page.rows %}<button class="button">{{ t("backoffice." ~ action) }}</button>{% endif %}
      <a class="button {{ 'secondary' if page.rows }}" href="/backoffice/companies/new?userId={{ user.id }}">{{ render_icon("plus") }}{{ t("backoffice.new_company") }}</a>
    </div>
    {% endcall %}
  </section>
</div>
{% endblock %}
