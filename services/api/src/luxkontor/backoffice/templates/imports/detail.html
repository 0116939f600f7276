{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_back_link %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "backoffice/templates/imports/components.html" import render_finding, render_run_badge %}
{% block title %}{{ t("imports.title_" ~ run.kind) }}{% endblock %}
{% block back_link %}{{ render_back_link("/backoffice/imports?kind=" ~ run.kind, t("backoffice.imports")) }}{% endblock %}
{% block badges %}{{ render_run_badge(run.status) }}{% endblock %}
{% block actions %}
{% if not is_running and run.status != "checked" %}
<a class="button" href="/backoffice/imports?kind={{ run.kind }}">{{ render_icon("upload") }}{{ t("imports.new_import") }}</a>
{% endif %}
{% endblock %}
{% block content %}
<p class="muted"><strong>{{ run.file_name }}</strong> · {{ format_datetime(run.created_at) }} · {{ run.staff_email }}</p>
{% if is_running %}
{% include "backoffice/templates/imports/progress.html" %}
{% else %}
{% if run.status == "checked" %}
{% include "backoffice/templates/imports/confirmation.html" %}
{% elif run.status == "invalid" and not row_statuses %}
<p class="notice danger" role="alert">{{ render_finding(summary.errors[0]) }}</p>
{% else %}
{% set tone = {"applied": "success", "invalid": "danger", "failed": "danger"}.get(run.status, "") %}
<p class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">{{ t("imports.result_" ~ run.status) }}</p>
{% endif %}
{% if summary and run.status != "failed" %}
{% for warning in summary.warnings %}<p class="notice warning">{{ render_finding(warning) }}</p>{% endfor %}
{% if row_statuses %}{% include "backoffice/templates/imports/rows.html" %}{% endif %}
{% endif %}
{% endif %}
{% endblock %}
