{% extends "pages/templates/base.html" %}
{% set tone = {"paid": "success", "open": "info", "refunded": "info", "failed": "danger"}.get(outcome, "warning") %}
{% block title %}{{ t("payments." ~ outcome ~ "_title") }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/payments.css">{% endblock %}
{% block content %}
<p class="notice {{ tone }}" role="status">{{ t("payments." ~ outcome ~ "_text") }}</p>
<dl class="card payment-facts">
  <div><dt>{{ t("payments.order") }}</dt><dd class="mono">{{ order.number }}</dd></div>
  <div class="total"><dt>{{ t("payments.gross") }}</dt><dd class="amount">{{ format_money(order.gross) }}</dd></div>
</dl>
{% if outcome == "open" %}
<a class="button" href="{{ payment_url }}">{{ t("payments.resume") }}</a>
<a class="button secondary" href="?language={{ language }}">{{ t("payments.refresh") }}</a>
{% endif %}
<a class="button {{ 'secondary' if outcome == 'open' }}" href="luxkontor://orders/{{ order.id }}">{{ t("payments.back_to_app") }}</a>
{% endblock %}
