{# Import these macros with context. They read csrf_token, and the fields read form, a FormState. #}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "pages/templates/forms.html" import render_csrf_field, render_field %}

{# Keyword arguments become attributes of the form. #}
{% macro render_form() %}
<form method="post"{{ kwargs | xmlattr }}>
  {{ render_csrf_field(csrf_token) }}
  {{ caller() }}
</form>
{% endmacro %}

{% macro render_hidden_fields(values) %}
{% for name, value in values.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
{% endmacro %}

{% macro render_input(name, label) %}
{{ render_field(name, label, value=form.values.get(name) or "", error=form.errors.get(name), **kwargs) }}
{% endmacro %}

{% macro render_textarea(name, label, hint) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <textarea id="{{ name }}" name="{{ name }}" rows="6" required aria-describedby="{{ name }}-message"{{ kwargs | xmlattr }}
    {%- if name in form.errors %} aria-invalid="true"{% endif %}>{{ form.values.get(name, "") }}</textarea>
  <p id="{{ name }}-message" class="caption {{ 'danger-text' if name in form.errors }}">
    {{ form.errors.get(name, hint) }}
  </p>
</div>
{% endmacro %}

{# A button that opens a dialog, which posts values to action. With icon_name, the button shows only that icon. #}
{% macro render_confirmation(id, label, title, text, action, values={}, icon_name=none, tone="danger") %}
{% if icon_name %}
<button type="button" class="button secondary icon-only" popovertarget="{{ id }}" aria-label="{{ label }}" title="{{ label }}">{{ render_icon(icon_name) }}</button>
{% else %}
<button type="button" class="button secondary" popovertarget="{{ id }}">{{ label }}</button>
{% endif %}
<div id="{{ id }}" class="card dialog" popover role="dialog" aria-labelledby="{{ id }}-title">
  {% call render_form(action=action, class="stack") %}
  <h2 id="{{ id }}-title">{{ title }}</h2>
  <p class="muted">{{ text }}</p>
  {{ render_hidden_fields(values) }}
  <div class="cluster">
    <button type="button" class="button secondary" popovertarget="{{ id }}" popovertargetaction="hide" autofocus>{{ t("backoffice.back") }}</button>
    <button class="button {{ tone }}">{{ label }}</button>
  </div>
  {% endcall %}
</div>
{% endmacro %}
