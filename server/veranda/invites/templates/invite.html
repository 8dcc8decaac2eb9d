{% set title = "Join " ~ preview.name if preview else "Invite is invalid or expired" -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:site_name" content="Veranda">
    <title>{{ title }} · Veranda</title>
    <style>
      :root { color-scheme: light dark; --page: #eaeef3; --card: #fff; --inset: #f3f5f8; --text: #12171e; --muted: #59636e; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #080b10; --card: #161b22; --inset: #0d1117; --text: #f3f6fb; --muted: #939eab; }
      }
      * { box-sizing: border-box; margin: 0; }
      body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; color: var(--text); font: 15px/22px Inter, system-ui, sans-serif;
        background: radial-gradient(60% 40% at 50% 20%, #1f6feb33, transparent) var(--page); }
      main { display: grid; gap: 16px; width: 100%; max-width: 400px; padding: 32px 24px 24px; border-radius: 20px; background: var(--card); text-align: center; overflow-wrap: anywhere; }
      h1 { font-size: 24px; line-height: 32px; }
      p, dt { color: var(--muted); }
      a { padding: 13px; border-radius: 14px; background: #1f6feb; color: #fff; font-weight: 600; text-decoration: none; }
      a:active { opacity: 0.8; }
      dl { padding: 4px 16px 12px; border-radius: 14px; background: var(--inset); text-align: left; }
      dt { margin-top: 8px; font-size: 13px; }
      dd { font-weight: 600; user-select: all; -webkit-user-select: all; }
      .icon { justify-self: center; width: 88px; height: 88px; border-radius: 28px; background: linear-gradient(135deg, #4493f8, #1f5fd0); color: #fff; font-size: 36px; font-weight: 700; line-height: 88px; }
    </style>
  </head>
  <body>
    <main>
      {% if preview %}
      {% if preview.icon_url %}
      <img class="icon" src="{{ server_url }}{{ preview.icon_url }}" alt="">
      {% else %}
      <div class="icon" aria-hidden="true">{{ preview.name | first | upper }}</div>
      {% endif %}
      <header>
        <p>You’re invited to join</p>
        <h1 dir="auto">{{ preview.name }}</h1>
        <p>{{ "{:,}".format(preview.member_count) }} {{ "member" if preview.member_count == 1 else "members" }}</p>
      </header>
      <a href="{{ app_url }}">Open in Veranda</a>
      <p>Nothing happens? Install the Veranda app on your phone, then come back here or enter these details.</p>
      <dl>
        <dt>Server</dt>
        <dd>{{ server_url }}</dd>
        <dt>Invite code</dt>
        <dd>{{ code }}</dd>
      </dl>
      {% else %}
      <h1>{{ title }}</h1>
      <p>Ask the person who invited you for a new link.</p>
      {% endif %}
    </main>
  </body>
</html>
