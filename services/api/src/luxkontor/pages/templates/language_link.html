{% set other_language, label = ("en", "English") if language == "de" else ("de", "Deutsch") %}
<a href="?{{ request.url.include_query_params(language=other_language).query }}" lang="{{ other_language }}">{{ label }}</a>
