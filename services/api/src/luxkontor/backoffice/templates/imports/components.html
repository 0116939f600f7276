{% macro render_run_badge(status) %}
{% set tones = {
  "checking": "info", "checked": "accent", "invalid": "danger", "applying": "info", "applied": "success",
  "failed": "danger",
} %}
<span class="badge {{ tones.get(status, '') }}">{{ t("imports.status_" ~ status) }}</span>
{% endmacro %}

{% macro render_row_count(status, count) -%}
{{ t("imports.rows_" ~ status, count=format_number(count)) }}
{%- endmacro %}

{% macro render_row_counts(statuses, counts) -%}
{% for status in statuses if counts[status] %}{{ " · " if not loop.first }}{{ render_row_count(status, counts[status]) }}{% endfor %}
{%- endmacro %}

{% macro render_finding(finding) -%}
{% set location = [
  finding.row and t("imports.row") ~ " " ~ finding.row, finding.column and t("imports.column_" ~ finding.column)
] | select | join(", ") %}
{% if location %}<strong>{{ location }}:</strong> {% endif %}{{ finding.message }}
{%- endmacro %}
