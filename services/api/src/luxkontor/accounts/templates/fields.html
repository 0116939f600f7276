{# Import these macros "with context": they read the form state of render_account_page. #}
{% from "pages/templates/forms.html" import render_csrf_field, render_field %}

{% macro render_form() %}
<form method="post" class="card stack" novalidate>
  {% if form.error_code %}
  <p class="notice danger" role="alert">{{ t("accounts." ~ form.error_code) }}</p>
  {% endif %}
  {{ render_csrf_field(csrf_token) }}
  {{ caller() }}
</form>
{% endmacro %}

{% macro render_text_field(name, label) %}
{{ render_field(name, label, value=form.submitted_values.get(name, ""), error=form.field_errors.get(name), **kwargs) }}
{% endmacro %}

{% macro render_email_field() %}
{{ render_text_field("email", t("accounts.email"), type="email", autocomplete="username", autocapitalize="none", spellcheck="false") }}
{% endmacro %}

{% macro render_password_field(label, autocomplete) %}
{{ render_field("password", label, type="password", error=form.field_errors.get("password"), autocomplete=autocomplete, **kwargs) }}
{% endmacro %}

{% macro render_forgot_password_link() %}
<a class="button plain" href="/auth/forgot-password?{{ page_query }}">{{ t("accounts.forgot_password") }}</a>
{% endmacro %}

{% macro render_sign_in_link() %}
{% if authorization %}
<a class="button plain" href="/auth/sign-in?{{ page_query }}">{{ t("accounts.go_to_sign_in") }}</a>
{% endif %}
{% endmacro %}
