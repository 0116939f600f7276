{% from "backoffice/templates/forms.html" import render_form with context %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "pages/templates/forms.html" import render_field %}
{% set is_catalog = selected_kind == "catalog" %}
<div class="columns">
  {% call render_form(action="/backoffice/uploads/imports/" ~ selected_kind, enctype="multipart/form-data", class="card stack") %}
  <h2>{{ t("imports.upload_" ~ selected_kind) }}</h2>
  <p class="muted">{{ t("imports.upload_text") }}</p>
  {{ render_field(
    "file", t("imports.catalog_file" if is_catalog else "imports.table_file"), type="file",
    accept=".csv,.tsv,.txt,.xlsx" ~ (",.xml" if is_catalog else ""),
    hint=t("imports.file_hint", row_count=format_number(max_row_count), megabytes=max_table_megabytes),
    error=t("imports.file_missing") if is_file_missing else none,
  ) }}
  {% if is_catalog %}
  {{ render_field(
    "media", t("imports.media_file"), type="file", accept=".zip", required=false,
    hint=t("imports.media_hint", megabytes=max_upload_megabytes),
  ) }}
  {% endif %}
  <div class="cluster"><button class="button">{{ render_icon("upload") }}{{ t("imports.upload") }}</button></div>
  {% endcall %}
  <section class="card stack">
    <h2>{{ t("imports.template") }}</h2>
    <p>{{ t("imports.columns_" ~ selected_kind) }}</p>
    <p class="caption">{{ t("imports.columns_hint") }}</p>
    <div class="cluster">
      {% for file_format in ["xlsx", "csv"] %}
      <a class="button secondary" href="/backoffice/imports/templates/{{ selected_kind }}.{{ file_format }}" aria-label="{{ t('imports.download_template', format=file_format | upper) }}">{{ render_icon("download") }}{{ file_format | upper }}</a>
      {% endfor %}
    </div>
  </section>
</div>
