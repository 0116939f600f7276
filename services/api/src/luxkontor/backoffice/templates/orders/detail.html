{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_address, render_back_link, render_status_badge %}
{% from "backoffice/templates/forms.html" import render_confirmation with context %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "backoffice/templates/lists.html" import render_table %}
{% block title %}{{ order.number }}{% endblock %}
{% block back_link %}{{ render_back_link("/backoffice/orders", t("backoffice.orders")) }}{% endblock %}
{% block badges %}{{ render_status_badge(order.status) }}{% endblock %}
{% block actions %}
{% if "cancelled" in next_statuses %}
{{ render_confirmation("cancel", t("backoffice.cancel_order"), t("backoffice.cancel_order_title", number=order.number), t("backoffice.cancel_order_text"), request.url.path, {"status": "cancelled"}) }}
{% endif %}
{% endblock %}
{% block content %}
{% set is_paid = payment_attempt and payment_attempt.status == "succeeded" %}
{% if is_paid and order.status == "cancelled" and not payment_attempt.refunded_at %}
<p class="notice warning">{{ t("backoffice.refund_due", amount=format_money(payment_attempt.amount)) }} <a href="/backoffice/refunds">{{ t("backoffice.open_refunds") }}</a></p>
{% endif %}
<div class="columns">
  <div class="stack">
    {% include "backoffice/templates/orders/next_step.html" %}
    {% call(line) render_table(order.lines, ["article", "quantity_and_price", "line_net"], end_column_count=2) %}
    <td>
      <strong>{{ line.name }}</strong>
      <p class="caption mono">{{ line.article_no }}</p>
      {% if line.backorder_quantity %}<span class="badge warning">{{ t("backoffice.backorder", quantity=line.backorder_quantity) }}</span>{% endif %}
    </td>
    <td class="end amount">{{ format_number(line.quantity) }} × {{ format_money(line.unit_net) }}</td>
    <td class="end amount"><strong>{{ format_money(line.quantity * line.unit_net) }}</strong></td>
    {% endcall %}
    <dl class="card facts totals amount">
      <dt>{{ t("backoffice.net") }}</dt><dd>{{ format_money(order.net) }}</dd>
      <dt>{{ t("backoffice.vat") }} {{ t("backoffice.percent", value=format_number(order.vat_rate * 100)) }}</dt><dd>{{ format_money(order.vat) }}</dd>
      <dt>{{ t("backoffice.gross") }}</dt><dd>{{ format_money(order.gross) }}</dd>
    </dl>
  </div>
  <div class="stack">
    <section class="card stack">
      <h2>{{ t("backoffice.customer") }}</h2>
      <dl class="details">
        <dt>{{ t("backoffice.company") }}</dt>
        <dd><a href="/backoffice/companies/{{ company.id }}">{{ company.name }}</a> <span class="caption mono">{{ company.customer_number }}</span></dd>
        <dt>{{ t("backoffice.ordered_by") }}</dt>
        <dd>{% if user %}{{ user.display_name }}<br>{{ user.email }}{% else %}{{ t("backoffice.deleted_account") }}{% endif %}</dd>
        <dt>{{ t("backoffice.payment") }}</dt>
        <dd>
          {{ t("backoffice.payment_" ~ order.payment) }}
          {% if is_paid %}{{ render_status_badge("refunded" if payment_attempt.refunded_at else "paid") }}{% endif %}
        </dd>
        {% if order.reference %}<dt>{{ t("backoffice.reference") }}</dt><dd>{{ order.reference }}</dd>{% endif %}
      </dl>
    </section>
    <section class="card stack">
      <h2>{{ t("backoffice.delivery") }}</h2>
      <dl class="details">
        <dt>{{ t("backoffice.delivery_address") }}</dt><dd>{{ render_address(order.address) }}</dd>
        {% if order.note %}<dt>{{ t("backoffice.note") }}</dt><dd class="multiline">{{ order.note }}</dd>{% endif %}
        {% if order.tracking %}
        <dt>{{ t("backoffice.shipment") }}</dt>
        <dd>{{ [order.tracking.carrier, order.tracking.tracking_number] | select | join(" · ") }}</dd>
        {% if order.tracking.tracking_url %}<dd><a href="{{ order.tracking.tracking_url }}">{{ t("backoffice.track_shipment") }}</a></dd>{% endif %}
        {% endif %}
      </dl>
    </section>
    <section class="card stack">
      <h2>{{ t("backoffice.history") }}</h2>
      <ol class="timeline">
        {% for entry in order.timeline %}
        <li class="{{ entry.status }}">
          {{ render_icon("x" if entry.status == "cancelled" else "check") }}
          <div><strong>{{ t("backoffice.status_" ~ entry.status) }}</strong><p class="caption">{{ format_datetime(entry.at) }}</p></div>
        </li>
        {% endfor %}
      </ol>
    </section>
  </div>
</div>
{% endblock %}
