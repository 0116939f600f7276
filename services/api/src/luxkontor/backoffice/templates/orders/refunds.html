{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_empty_state %}
{% from "backoffice/templates/forms.html" import render_confirmation with context %}
{% from "backoffice/templates/lists.html" import render_table %}
{% block title %}{{ t("backoffice.refunds") }}{% endblock %}
{% block content %}
<p class="muted intro">{{ t("backoffice.refunds_intro") }}</p>
{% if refunds %}
{% call(refund) render_table(refunds, ["order", "payment_id", "amount", "action"], end_column_count=2) %}
<td>
  <a class="mono amount" href="/backoffice/orders/{{ refund.order.id }}">{{ refund.order.number }}</a>
  <p class="caption">{{ format_datetime(refund.order.created_at) }}</p>
</td>
<td class="full-width caption mono">{{ refund.attempt_id }}</td>
<td class="end amount"><strong>{{ format_money(refund.amount) }}</strong></td>
<td class="end">
  {{ render_confirmation("refund-" ~ refund.attempt_id, t("backoffice.mark_refunded"), t("backoffice.mark_refunded_title", amount=format_money(refund.amount)), t("backoffice.mark_refunded_text"), "/backoffice/refunds/" ~ refund.attempt_id, tone="") }}
</td>
{% endcall %}
{% else %}
{{ render_empty_state("check", t("backoffice.no_refunds")) }}
{% endif %}
{% endblock %}
