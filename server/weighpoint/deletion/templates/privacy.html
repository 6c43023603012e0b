<!doctype html>
<html lang="{{ language }}" dir="{% block direction %}{% endblock %}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %}</title>
    <style>
      :root { color-scheme: light dark; --page: #f0fdf4; --text: #171717; --accent: #0b7853; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #1e1e1e; --text: #e5e5e5; --accent: #1ebb8d; }
      }
      body { margin: 0; background: var(--page); color: var(--text); font: 17px/1.6 system-ui, sans-serif; }
      main { max-width: 640px; margin: 0 auto; padding: 8px 20px 40px; overflow-wrap: break-word; }
      nav { text-align: end; }
      nav a { display: inline-block; padding: 12px 0; }
      h1 { margin: 0; font-size: 28px; line-height: 1.25; }
      h2 { margin: 32px 0 8px; font-size: 21px; line-height: 1.3; color: var(--accent); }
      a { color: var(--accent); }
      ul { padding-inline-start: 20px; }
      li { margin-bottom: 8px; }
    </style>
  </head>
  <body>
    <main>
      <nav>{% block language_link %}{% endblock %}</nav>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
