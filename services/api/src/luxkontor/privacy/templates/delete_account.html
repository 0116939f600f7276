{% extends "pages/templates/base.html" %}
{% import "accounts/templates/fields.html" as fields with context %}
{% block title %}{{ t("privacy.delete_account") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("privacy.deleted_data") }}</p>
<p class="muted">{{ t("privacy.retained_data") }}</p>
{% call fields.render_form() %}
  {{ fields.render_email_field() }}
  {{ fields.render_password_field(t("accounts.password"), "current-password") }}
  {% set is_unconfirmed = "confirmation" in form.field_errors %}
  <div>
    <label class="checkbox">
      <input type="checkbox" name="confirmation" required
        {%- if "confirmation" in form.submitted_values %} checked{% endif %}
        {%- if is_unconfirmed %} aria-invalid="true" aria-describedby="confirmation-message"{% endif %}>
      {{ t("privacy.confirmation") }}
    </label>
    {% if is_unconfirmed %}
    <p id="confirmation-message" class="caption danger-text">{{ t("privacy.confirmation_required") }}</p>
    {% endif %}
  </div>
  <button class="button danger">{{ t("privacy.delete_permanently") }}</button>
  {{ fields.render_forgot_password_link() }}
{% endcall %}
{% endblock %}
