{% from "backoffice/templates/forms.html" import render_form, render_input with context %}

{% macro render_step_form(status) %}
{% call render_form(class="row") %}
<div><h2>{{ t("backoffice.next_step") }}</h2><p class="caption">{{ t("backoffice.next_step_hint") }}</p></div>
<button class="button" name="status" value="{{ status }}">{{ t("backoffice.set_" ~ status) }}</button>
{% endcall %}
{% endmacro %}

{% macro render_tracking_form(button_label, is_correction=false) %}
{% call render_form(class="stack") %}
{% if is_correction %}<input type="hidden" name="isCorrection" value="true">{% endif %}
<div class="grid">
  {{ render_input("carrier", t("backoffice.carrier"), required=false, maxlength=60) }}
  {{ render_input("trackingNumber", t("backoffice.tracking_number"), required=false, maxlength=80, autocomplete="off") }}
</div>
{{ render_input("trackingUrl", t("backoffice.tracking_url"), type="url", required=false, maxlength=500, placeholder="https://", autocomplete="off") }}
<div class="cluster"><button class="button {{ 'secondary' if is_correction }}" name="status" value="shipped">{{ button_label }}</button></div>
{% endcall %}
{% endmacro %}

{% if order.status == "pending_payment" %}
<p class="notice warning">{{ t("backoffice.pending_payment_hint") }}</p>
{% elif order.status == "received" %}
<section class="card">{{ render_step_form("confirmed") }}</section>
{% elif order.status == "confirmed" %}
<section class="card stack">
  <div><h2>{{ t("backoffice.next_step") }}</h2><p class="caption">{{ t("backoffice.tracking_hint") }}</p></div>
  {{ render_tracking_form(t("backoffice.set_shipped")) }}
</section>
{% elif order.status == "shipped" %}
<section class="card stack">
  {{ render_step_form("delivered") }}
  <details class="disclosure" {{ "open" if form.errors }}>
    <summary>{{ t("backoffice.edit_tracking") }}</summary>
    {{ render_tracking_form(t("backoffice.save"), is_correction=true) }}
  </details>
</section>
{% endif %}
