{% extends "pages/templates/base.html" %}
{% import "accounts/templates/fields.html" as fields with context %}
{% block title %}{{ t("accounts.forgot_password") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("accounts.forgot_password_intro") }}</p>
{% call fields.render_form() %}
  {{ fields.render_email_field() }}
  <button class="button">{{ t("accounts.send_link") }}</button>
{% endcall %}
{{ fields.render_sign_in_link() }}
{% endblock %}
