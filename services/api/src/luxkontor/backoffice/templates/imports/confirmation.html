{% from "backoffice/templates/forms.html" import render_form with context %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% call render_form(action=request.url.path ~ "/apply", class="card stack") %}
<h2>{{ t("imports.preview") }}</h2>
{% if summary.error_count %}
<p class="notice danger" role="alert">{{ t("imports.preview_errors") }}</p>
<label class="checkbox">
  <input type="checkbox" name="skipInvalidRows" value="true" required>
  {{ t("imports.skip_invalid_rows") }}
</label>
{% else %}
<p role="status">{{ t("imports.preview_valid") }}</p>
{% endif %}
{% if run.kind != "stock" %}<p class="caption">{{ t("imports.preview_notification") }}</p>{% endif %}
<div class="cluster">
  <button class="button">{{ render_icon("check") }}{{ t("imports.apply") }}</button>
  <button class="button secondary" formaction="{{ request.url.path }}/discard" formnovalidate>{{ t("imports.discard") }}</button>
</div>
{% endcall %}
