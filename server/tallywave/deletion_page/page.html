{% set text = strings[language] -%}
{% set title = text.deleted_title if is_deleted else text.title -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }} · Tallywave</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <svg width="44" height="44" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="16" fill="#c2410c" />
        <path
          d="M18 19v26M26.5 18q2.5 14 0 28M34.5 17q5.5 15 0 30M42.5 16q9 16 0 32M11 41L54 23"
          fill="none" stroke="#fff" stroke-width="3.6" stroke-linecap="round"
        />
      </svg>
      <strong>Tallywave</strong>
      {% for other in strings if other != language %}
      <a href="?language={{ other }}" lang="{{ other }}">{{ strings[other].language_name }}</a>
      {% endfor %}
    </header>
    <main>
      <h1>{{ title }}</h1>
      <p>{{ text.deleted_summary if is_deleted else text.summary }}</p>
      <aside role="note">
        <strong>{{ text.billing_title }}</strong>
        <p>{{ text.billing_message }}</p>
        <a href="https://play.google.com/store/account/subscriptions">Google Play</a>
        <a href="https://apps.apple.com/account/subscriptions">App Store</a>
      </aside>
      {% if not is_deleted %}
      <form method="post">
        <label for="email">{{ text.email }}</label>
        <input id="email" name="email" type="email" autocomplete="username" value="{{ email }}" required />
        <label for="password">{{ text.password }}</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required />
        {% if error %}<p role="alert">{{ text.errors[error.code] }}</p>{% endif %}
        <button>{{ text.submit }}</button>
        <p>{{ text.forgot_password }}</p>
      </form>
      {% endif %}
    </main>
  </body>
</html>
