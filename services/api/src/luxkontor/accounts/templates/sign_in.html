{% extends "pages/templates/base.html" %}
{% from "pages/templates/forms.html" import render_csrf_field, render_field %}
{% block title %}{{ t("accounts.sign_in") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("accounts.sign_in_intro") }}</p>
<form method="post" class="card stack">
  {% if rejected_email is not none %}
  <p class="notice danger" role="alert">{{ t("accounts.invalid_credentials") }}</p>
  {% endif %}
  {{ render_csrf_field(csrf_token) }}
  {{ render_field("email", t("accounts.email"), type="email", value=rejected_email or "", autocomplete="username") }}
  {{ render_field("password", t("accounts.password"), type="password", autocomplete="current-password") }}
  <button class="button">{{ t("accounts.sign_in") }}</button>
</form>
{% endblock %}
