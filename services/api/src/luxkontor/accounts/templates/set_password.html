{% extends "pages/templates/base.html" %}
{% from "pages/templates/forms.html" import render_field %}
{% import "accounts/templates/fields.html" as fields with context %}
{% set key_prefix = "accounts.reset" if user.email_verified_at else "accounts.verification" %}
{% block title %}{{ t(key_prefix ~ "_title") }}{% endblock %}
{% block content %}
<p class="muted">{{ t(key_prefix ~ "_intro") }}</p>
{% call fields.render_form() %}
  {% if not user.email_verified_at %}
  <p>
    <strong>{{ user.display_name }}</strong>
    {% for detail in [user.requested_company_name, user.requested_customer_number] if detail %}
    <br><span class="muted">{{ detail }}</span>
    {% endfor %}
  </p>
  {% endif %}
  {# A password manager stores the new password under this field's value. #}
  {{ render_field("email", t("accounts.email"), type="email", value=user.email, autocomplete="username", readonly="") }}
  {{ fields.render_password_field(t("accounts.new_password"), "new-password", hint=t("accounts.new_password_hint", min_length=min_length), minlength=min_length) }}
  <button class="button">{{ t(key_prefix ~ "_submit") }}</button>
{% endcall %}
{% endblock %}
