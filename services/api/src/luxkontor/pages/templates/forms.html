{% macro render_csrf_field(csrf_token) %}
<input type="hidden" name="csrfToken" value="{{ csrf_token }}">
{% endmacro %}

{# Additional keyword arguments become attributes of the input. #}
{% macro render_field(name, label, type="text", value="", error=none, hint=none, required=true) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" value="{{ value }}"{{ kwargs | xmlattr }}
    {%- if required %} required{% endif %}
    {%- if error %} aria-invalid="true"{% endif %}
    {%- if error or hint %} aria-describedby="{{ name }}-message"{% endif %}>
  {% if error or hint %}
  <p id="{{ name }}-message" class="caption {{ 'danger-text' if error }}">{{ error or hint }}</p>
  {% endif %}
</div>
{% endmacro %}
