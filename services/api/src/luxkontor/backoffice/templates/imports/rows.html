{% from "backoffice/templates/imports/components.html" import render_row_count %}
<nav id="rows" class="chips" aria-label="{{ t('imports.rows') }}">
  {% for status in row_statuses %}
  <a href="?rows={{ status }}#rows" {% if status == selected_status %}aria-current="true"{% endif %}>{{ render_row_count(status, summary.row_counts[status]) }}</a>
  {% endfor %}
</nav>
{% if selected_status == "invalid" %}
{% set items, total_count = summary.errors, summary.error_count %}
{% else %}
{% set items, total_count = summary.rows[selected_status], summary.row_counts[selected_status] %}
{% endif %}
{% if total_count > items | length %}
<p class="caption">{{ t("imports.list_shortened", count=format_number(items | length), total=format_number(total_count)) }}</p>
{% endif %}
<div class="card table-card">
  <table class="stacking">
    <thead>
      <tr>
        <th scope="col">{{ t("imports.column_articleNo") }}</th>
        {% if selected_status == "invalid" %}
        <th scope="col">{{ t("imports.column") }}</th>
        <th scope="col">{{ t("imports.cause") }}</th>
        {% else %}
        {% for key in preview_columns %}
        <th scope="col" class="{{ 'end' if loop.last }}">{{ t("imports.column_" ~ key) }}</th>
        {% endfor %}
        {% if selected_status == "changed" %}<th scope="col">{{ t("imports.changes") }}</th>{% endif %}
        {% endif %}
      </tr>
    </thead>
    <tbody>
      {% for item in items %}
      <tr>
        <td>
          <p class="mono amount">{{ item.article_no or "–" }}</p>
          <p class="caption amount">{{ t("imports.row") }} {{ item.row }}</p>
        </td>
        {% if selected_status == "invalid" %}
        <td class="nowrap">{{ t("imports.column_" ~ item.column) if item.column else "–" }}</td>
        <td class="full-width"><p class="danger-text">{{ item.message }}</p></td>
        {% else %}
        {% for cell in item.cells %}<td class="{{ 'end amount' if loop.last }}"><p>{{ cell }}</p></td>{% endfor %}
        {% if item.changes %}
        <td class="full-width">{% for change in item.changes %}<p class="caption">{{ change }}</p>{% endfor %}</td>
        {% endif %}
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
