{# Mail clients ignore linked style sheets, so the design tokens are inline. #}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f6f5f2; color: #171a20; font: 16px/22px 'IBM Plex Sans', Arial, sans-serif">
    <div role="main" style="max-width: 560px; margin: 0 auto; overflow: hidden; border: 1px solid #dfdcd5; border-radius: 16px; background: #ffffff">
      <div style="padding: 16px 24px; background: #171a20; color: #ffb224; font-size: 18px; font-weight: 600">Luxkontor</div>
      <div style="padding: 24px; overflow-wrap: anywhere">
        <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px; font-weight: 600">{% block heading %}{{ subject }}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </div>
    </div>
    {% block footer %}{% endblock %}
  </body>
</html>
