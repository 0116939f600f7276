{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_back_link, render_status_badge %}
{% from "backoffice/templates/forms.html" import render_form with context %}
{% from "backoffice/templates/lists.html" import render_table %}
{% block title %}{{ product["name_" ~ language] }}{% endblock %}
{% block back_link %}{{ render_back_link("/backoffice/products", t("backoffice.products")) }}{% endblock %}
{% block badges %}{{ render_status_badge("active" if product.active else "inactive") }}{% endblock %}
{% block actions %}
{% call render_form(action=request.url.path ~ "/active") %}
<button class="button secondary" name="active" value="{{ not product.active }}">{{ t("backoffice.deactivate_product" if product.active else "backoffice.activate_product") }}</button>
{% endcall %}
{% endblock %}
{% block content %}
<p class="caption"><span class="mono">{{ product.article_no }}</span> · {{ category["name_" ~ language] }} · {{ t("backoffice.updated_at", time=format_datetime(product.updated_at)) }}</p>
{% include "backoffice/templates/products/media.html" %}
<h2>{{ t("backoffice.variants") }}</h2>
{% call(variant) render_table(product.variants, ["article_no", "status", "stock", "list_price", "action"], end_column_count=3) %}
{% set label = t("backoffice.deactivate" if variant.active else "backoffice.activate") %}
<td>
  <span class="mono">{{ variant.article_no }}</span>
  {% if variant.ean %}<p class="caption">EAN {{ variant.ean }}</p>{% endif %}
</td>
<td>{{ render_status_badge("active" if variant.active else "inactive") }}</td>
<td class="end amount muted">{{ t("backoffice.available", quantity=format_number(available_quantities[variant.article_no])) }}</td>
<td class="end amount"><strong>{{ format_money(product.list_price + variant.price_delta) }}</strong></td>
<td class="end corner">
  {% call render_form(action=request.url.path ~ "/variants/" ~ variant.id ~ "/active") %}
  <button class="button secondary" name="active" value="{{ not variant.active }}" aria-label="{{ label }}: {{ variant.article_no }}">{{ label }}</button>
  {% endcall %}
</td>
{% endcall %}
{% endblock %}
