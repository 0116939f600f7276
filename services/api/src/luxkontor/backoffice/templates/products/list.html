{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_status_badge %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "backoffice/templates/lists.html" import render_list, render_search_form, render_status_filter with context %}
{% block title %}{{ t("backoffice.products") }}{% endblock %}
{% block content %}
{{ render_search_form(t("backoffice.product_search")) }}
{{ render_status_filter(statuses) }}
{% set heading_keys = ["product", "category", "variants", "status", "list_price"] %}
{% call(row) render_list(heading_keys, "lamp-ceiling", t("backoffice.no_products"), "/backoffice/imports", t("backoffice.import_catalog")) %}
{% set product, category = row %}
<td>
  <div class="media-row">
    {% if product.thumbnail_url %}
    <img class="thumbnail" src="{{ product.thumbnail_url }}" alt="">
    {% else %}
    <span class="thumbnail">{{ render_icon("image") }}</span>
    {% endif %}
    <div>
      <a class="row-link" href="/backoffice/products/{{ product.id }}">{{ product["name_" ~ language] }}</a>
      <p class="caption mono">{{ product.article_no }}</p>
    </div>
  </div>
</td>
<td class="optional muted">{{ category["name_" ~ language] }}</td>
<td class="optional amount">{{ product.variants | length }}</td>
<td>{{ render_status_badge("active" if product.active else "inactive") }}</td>
<td class="end amount"><strong>{{ format_money(product.list_price) }}</strong></td>
{% endcall %}
{% endblock %}
