{% from "backoffice/templates/icons.html" import render_icon %}

{% macro render_back_link(path, label) %}
<a class="back-link" href="{{ path }}">{{ render_icon("chevron-left") }}{{ label }}</a>
{% endmacro %}

{% macro render_empty_state(icon_name, text, action_path=none, action_label=none) %}
<div class="card empty-state">
  {{ render_icon(icon_name) }}
  <p>{{ text }}</p>
  {% if action_path %}<a class="button secondary" href="{{ action_path }}">{{ action_label }}</a>{% endif %}
</div>
{% endmacro %}
