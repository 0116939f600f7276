{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_empty_state %}
{% from "backoffice/templates/forms.html" import render_confirmation, render_form, render_input with context %}
{% from "backoffice/templates/lists.html" import render_table %}
{% block title %}{{ t("backoffice.api_keys") }}{% endblock %}
{% block content %}
<p class="muted intro">{{ t("backoffice.api_keys_intro") }} <span class="mono">{{ settings.public_url }}/erp</span></p>
{% if new_key %}
<div class="notice success stack">
  <p role="status">{{ t("backoffice.api_key_created") }}</p>
  <code class="mono secret">{{ new_key }}</code>
</div>
{% endif %}
<div class="columns">
  {% if api_keys %}
  {% call(api_key) render_table(api_keys, ["api_key", "usage", "action"]) %}
  <td><strong>{{ api_key.name }}</strong><p class="caption mono">…{{ api_key.key_suffix }}</p></td>
  <td class="caption">
    <p>{{ t("backoffice.created_at", time=format_datetime(api_key.created_at)) }}</p>
    <p>{{ t("backoffice.last_used_at", time=format_datetime(api_key.last_used_at)) if api_key.last_used_at else t("backoffice.never_used") }}</p>
  </td>
  <td class="end corner">
    {{ render_confirmation("revoke-" ~ api_key.id, t("backoffice.revoke"), t("backoffice.revoke_title", name=api_key.name), t("backoffice.revoke_text"), "/backoffice/api-keys/" ~ api_key.id ~ "/revoke") }}
  </td>
  {% endcall %}
  {% else %}
  {{ render_empty_state("key-round", t("backoffice.no_api_keys")) }}
  {% endif %}
  {% call render_form(class="card stack") %}
  <h2>{{ t("backoffice.new_api_key") }}</h2>
  {{ render_input("name", t("backoffice.name"), hint=t("backoffice.api_key_name_hint"), maxlength=80, autocomplete="off") }}
  <button class="button">{{ t("backoffice.create_api_key") }}</button>
  {% endcall %}
</div>
{% endblock %}
