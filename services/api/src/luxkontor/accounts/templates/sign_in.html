{% extends "pages/templates/base.html" %}
{% import "accounts/templates/fields.html" as fields with context %}
{% block title %}{{ t("accounts.sign_in") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("accounts.sign_in_intro") }}</p>
{% call fields.render_form() %}
  {{ fields.render_email_field() }}
  {{ fields.render_password_field(t("accounts.password"), "current-password") }}
  <button class="button">{{ t("accounts.sign_in") }}</button>
  {{ fields.render_forgot_password_link() }}
{% endcall %}
<a class="button secondary" href="/auth/register?{{ page_query }}">{{ t("accounts.register") }}</a>
{% endblock %}
