{% extends "pages/templates/base.html" %}
{% import "accounts/templates/fields.html" as fields with context %}
{% block title %}{{ t("accounts.register") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("accounts.register_intro") }}</p>
{% call fields.render_form() %}
  {{ fields.render_text_field("displayName", t("accounts.display_name"), autocomplete="name", autocapitalize="words") }}
  {{ fields.render_email_field() }}
  {{ fields.render_text_field("companyName", t("accounts.company_name"), autocomplete="organization") }}
  {{ fields.render_text_field("customerNumber", t("accounts.customer_number"), hint=t("accounts.customer_number_hint"), required=false, autocomplete="off", spellcheck="false") }}
  {% if settings.terms_url or settings.privacy_url %}
  <p class="caption">
    {% for key, url in [("terms", settings.terms_url), ("privacy", settings.privacy_url)] if url %}
    {{ t("accounts." ~ key ~ "_lead_in") }} <a href="{{ url }}" target="_blank">{{ t("accounts." ~ key ~ "_link") }}</a>.
    {% endfor %}
  </p>
  {% endif %}
  <button class="button">{{ t("accounts.register") }}</button>
{% endcall %}
{{ fields.render_sign_in_link() }}
{% endblock %}
