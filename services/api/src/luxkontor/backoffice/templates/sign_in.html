{% extends "pages/templates/base.html" %}
{% from "pages/templates/forms.html" import render_csrf_field, render_field %}
{% block title %}{{ t("backoffice.back_office") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("backoffice.sign_in_intro") }}</p>
<form method="post" class="card stack">
  {% if error_key %}
  <p class="notice danger" role="alert">{{ t(error_key) }}</p>
  {% endif %}
  {{ render_csrf_field(csrf_token) }}
  {{ render_field("email", t("accounts.email"), type="email", value=email, autocomplete="username", maxlength=254) }}
  {{ render_field("password", t("accounts.password"), type="password", autocomplete="current-password", maxlength=256) }}
  <button class="button">{{ t("accounts.sign_in") }}</button>
</form>
<p class="caption">{{ t("backoffice.forgot_password") }}</p>
{% endblock %}
