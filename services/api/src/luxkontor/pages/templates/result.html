{# The answer to a submitted form. It has no language link, which would load the form again. #}
{% extends "pages/templates/base.html" %}
{% block language_link %}{% endblock %}
