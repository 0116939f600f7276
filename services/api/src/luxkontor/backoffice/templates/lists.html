{# Import these macros with context. They read request, query (a ListQuery) and page (a ListPage). #}
{% from "backoffice/templates/components.html" import render_empty_state %}
{% from "backoffice/templates/icons.html" import render_icon %}

{# The body of a call block adds more filter fields. #}
{% macro render_search_form(placeholder) %}
<form class="filters" role="search">
  <div class="field search-field">
    {{ render_icon("search") }}
    <input type="search" name="search" value="{{ query.search }}" maxlength="200" placeholder="{{ placeholder }}" aria-label="{{ placeholder }}">
  </div>
  {% if caller is defined %}{{ caller() }}{% endif %}
  {% if query.status | default(none) %}<input type="hidden" name="status" value="{{ query.status }}">{% endif %}
  <button class="button secondary">{{ t("backoffice.search") }}</button>
</form>
{% endmacro %}

{% macro render_status_filter(statuses) %}
{% set url = request.url.remove_query_params(["status", "page"]) %}
<nav class="chips" aria-label="{{ t('backoffice.status') }}">
  <a href="?{{ url.query }}" {% if not query.status %}aria-current="true"{% endif %}>{{ t("backoffice.all") }}</a>
  {% for status in statuses %}
  <a href="?{{ url.include_query_params(status=status).query }}" {% if status == query.status %}aria-current="true"{% endif %}>{{ t("backoffice.status_" ~ status) }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro render_pagination() %}
{% if page.page_count > 1 %}
<nav class="row" aria-label="{{ t('backoffice.pages') }}">
  <p class="caption">{{ t("backoffice.page_position", page=page.number, page_count=page.page_count, row_count=format_number(page.total_row_count)) }}</p>
  <div class="cluster">
    {% for number, relation, icon_name in [(page.number - 1, "prev", "chevron-left"), (page.number + 1, "next", "chevron-right")] %}
    {% if 1 <= number <= page.page_count %}
    <a class="button secondary icon-only" rel="{{ relation }}" href="?{{ request.url.include_query_params(page=number).query }}" aria-label="{{ t('backoffice.page_' ~ relation) }}">{{ render_icon(icon_name) }}</a>
    {% else %}
    <span class="button secondary icon-only unavailable">{{ render_icon(icon_name) }}</span>
    {% endif %}
    {% endfor %}
  </div>
</nav>
{% endif %}
{% endmacro %}

{# The body of the call block renders the cells of one row. The last end_column_count columns are right-aligned. #}
{% macro render_table(rows, heading_keys, end_column_count=1) %}
<div class="card table-card">
  <table class="stacking">
    <thead>
      <tr>
        {% for key in heading_keys %}
        <th scope="col" class="{{ 'end' if loop.revindex <= end_column_count }}">{{ t("backoffice." ~ key) }}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}<tr>{{ caller(row) }}</tr>{% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}

{# The table of page, or an empty state, whose arguments apply when no filter is set. #}
{% macro render_list(heading_keys, icon_name, empty_text, action_path=none, action_label=none) %}
{% if page.rows %}
{{ render_table(page.rows, heading_keys, caller=caller) }}
{{ render_pagination() }}
{% elif query.has_filter() %}
{{ render_empty_state("search", t("backoffice.no_matches"), request.url.path, t("backoffice.reset_filters")) }}
{% else %}
{{ render_empty_state(icon_name, empty_text, action_path, action_label) }}
{% endif %}
{% endmacro %}
