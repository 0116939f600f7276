{% from "backoffice/templates/icons.html" import render_icon %}

{% macro render_back_link(path, label) %}
<a class="back-link" href="{{ path }}">{{ render_icon("chevron-left") }}{{ label }}</a>
{% endmacro %}

{% macro render_empty_state(icon_name, text, action_path=none, action_label=none) %}
<div class="card empty-state">
  {{ render_icon(icon_name) }}
  <p>{{ text }}</p>
  {% if action_path %}<a class="button secondary" href="{{ action_path }}">{{ action_label }}</a>{% endif %}
</div>
{% endmacro %}

{% macro render_status_badge(status) %}
{% set tones = {
  "pending_payment": "warning", "received": "accent", "confirmed": "info", "shipped": "info", "delivered": "success",
  "cancelled": "danger", "paid": "success", "pending": "accent", "approved": "success", "rejected": "danger",
  "active": "success",
} %}
<span class="badge {{ tones.get(status, '') }}">{{ t("backoffice.status_" ~ status) }}</span>
{% endmacro %}

{% macro render_address(address) %}
<strong>{{ address.label }}</strong><br>{{ address.street }}<br>{{ address.zip }} {{ address.city }}, {{ address.country }}
{% endmacro %}
