{% extends "pages/templates/base.html" %}
{% set units = {"wattage": " W", "luminousFlux": " lm", "beamAngle": "°"} %}
{% block title %}{{ product["name_" ~ language] }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/product.css">{% endblock %}
{% block content %}
<p class="product-number mono muted">{{ variant.article_no }}</p>
{% if product.image_urls %}
<img class="product-image" src="{{ product.image_urls[0] }}" alt="{{ self.title() }}">
{% endif %}
{% if variant.active and product.active %}
<p class="row">
  <strong class="product-price amount">{{ format_money(product.list_price + variant.price_delta) }}</strong>
  <span class="caption">{{ t("catalog.list_price") }}</span>
</p>
{% else %}
<p class="notice danger">
  <strong>{{ t("catalog.discontinued") }}</strong>
  {% if variant.successor_article_no %}
  <br>{{ t("catalog.successor") }} <a href="{{ successor_path }}">{{ variant.successor_article_no }}</a>
  {% endif %}
</p>
{% endif %}
<div class="product-actions">
  <a class="button" href="{{ app_url }}">{{ t("catalog.open_in_app") }}</a>
  {% if product.datasheet_url %}
  <a class="button secondary" href="{{ product.datasheet_url }}">{{ t("catalog.datasheet") }}</a>
  {% endif %}
  <p class="caption">{{ t("catalog.app_hint") }}</p>
</div>
{% if key_specs or variant.ean %}
<dl class="card product-specs">
  {% for name, value in key_specs.items() %}
  <div class="row">
    <dt class="muted">{{ t("catalog.spec_" ~ name) }}</dt>
    {% if value is string %}
    <dd>{{ value }}</dd>
    {% elif name == "colorTemperature" %}
    {# The trade writes colour temperatures without a thousands separator. #}
    <dd>{{ value | int }} K</dd>
    {% else %}
    <dd>{{ format_number(value) }}{{ units.get(name, "") }}</dd>
    {% endif %}
  </div>
  {% endfor %}
  {% if variant.ean %}
  <div class="row"><dt class="muted">EAN</dt><dd class="mono">{{ variant.ean }}</dd></div>
  {% endif %}
</dl>
{% endif %}
<p class="muted">{{ product["description_" ~ language] }}</p>
{% endblock %}
