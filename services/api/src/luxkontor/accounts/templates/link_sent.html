{% extends "pages/templates/result.html" %}
{% import "accounts/templates/fields.html" as fields with context %}
{% block title %}{{ t("accounts.link_sent") }}{% endblock %}
{% block content %}
<div class="card stack">
  <p>
    {{ t("accounts.link_sent_registration" if link_request.registration else "accounts.link_sent_reset") }}<br>
    <strong>{{ form.submitted_values.email }}</strong>
  </p>
  <p class="notice accent">{{ t("accounts.link_sent_next_step") }}</p>
</div>
<form method="post" class="stack">
  <p class="muted">{{ t("accounts.link_sent_help") }}</p>
  {% for name, value in form.submitted_values.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <button class="button secondary">{{ t("accounts.resend_link") }}</button>
</form>
{{ fields.render_sign_in_link() }}
{% endblock %}
