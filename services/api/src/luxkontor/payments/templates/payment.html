{% extends "pages/templates/base.html" %}
{% from "pages/templates/forms.html" import render_csrf_field %}
{% block title %}{{ t("payments.title") }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/payments.css">{% endblock %}
{% block content %}
{% if is_service_unavailable %}
<p class="notice danger" role="alert">{{ t("payments.service_unavailable") }}</p>
{% endif %}
<form method="post" class="card stack">
  <dl class="payment-facts">
    <div><dt>{{ t("payments.order") }}</dt><dd class="mono">{{ order.number }}</dd></div>
    {% if order.reference %}
    <div><dt>{{ t("payments.reference") }}</dt><dd>{{ order.reference }}</dd></div>
    {% endif %}
    <div><dt>{{ t("payments.net") }}</dt><dd class="amount">{{ format_money(order.net) }}</dd></div>
    <div><dt>{{ t("payments.vat", rate=format_number(order.vat_rate * 100)) }}</dt><dd class="amount">{{ format_money(order.vat) }}</dd></div>
    <div class="total"><dt>{{ t("payments.gross") }}</dt><dd class="amount">{{ format_money(order.gross) }}</dd></div>
  </dl>
  {{ render_csrf_field(csrf_token) }}
  <button class="button">{{ t("payments.continue") }}</button>
  <p class="caption">{{ t("payments.hand_off") }} {{ t("payments.deadline", deadline=format_datetime(deadline)) }}</p>
</form>
<section class="card">
  <h2>{{ t("payments.lines") }}</h2>
  <ul class="payment-lines">
    {% for line in order.lines %}
    <li>
      <div>
        <strong>{{ line.name }}</strong>
        <p class="caption mono">{{ line.article_no }}</p>
      </div>
      <div class="amount">
        {{ format_money(line.unit_net * line.quantity) }}
        <p class="caption">{{ format_number(line.quantity) }} × {{ format_money(line.unit_net) }}</p>
      </div>
    </li>
    {% endfor %}
  </ul>
</section>
<section class="card">
  <h2>{{ t("payments.address") }}</h2>
  <p class="muted">{{ order.address.label }}<br>{{ order.address.street }}<br>{{ order.address.zip }} {{ order.address.city }}, {{ order.address.country }}</p>
</section>
<a class="button secondary" href="luxkontor://orders/{{ order.id }}">{{ t("payments.back_to_app") }}</a>
{% endblock %}
