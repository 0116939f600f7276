{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_empty_state %}
{% from "backoffice/templates/imports/components.html" import render_row_counts, render_run_badge %}
{% from "backoffice/templates/lists.html" import render_pagination with context %}
{% block title %}{{ t("backoffice.imports") }}{% endblock %}
{% block content %}
<nav class="chips" aria-label="{{ t('imports.kind') }}">
  {% for kind in kinds %}
  <a href="/backoffice/imports?kind={{ kind }}" {% if kind == selected_kind %}aria-current="true"{% endif %}>{{ t("imports.kind_" ~ kind) }}</a>
  {% endfor %}
</nav>
{% include "backoffice/templates/imports/upload.html" %}
<h2>{{ t("imports.history") }}</h2>
{% if page.rows %}
<div class="card table-card">
  <table class="stacking">
    <thead>
      <tr>
        <th scope="col">{{ t("imports.file") }}</th>
        <th scope="col">{{ t("imports.kind") }}</th>
        <th scope="col">{{ t("imports.rows") }}</th>
        <th scope="col" class="end">{{ t("backoffice.status") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for (run,) in page.rows %}
      <tr>
        <td>
          <a class="row-link" href="/backoffice/imports/{{ run.id }}">{{ run.file_name }}</a>
          <p class="caption">{{ format_datetime(run.created_at) }} · {{ run.staff_email }}</p>
        </td>
        <td>{{ t("imports.kind_" ~ run.kind) }}</td>
        <td class="optional muted">{{ render_row_counts(row_statuses, run.row_counts) if run.row_counts }}</td>
        <td class="end">{{ render_run_badge(run.status) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ render_pagination() }}
{% else %}
{{ render_empty_state("upload", t("imports.no_imports")) }}
{% endif %}
{% endblock %}
