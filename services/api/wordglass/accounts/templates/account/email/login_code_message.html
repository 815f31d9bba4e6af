{% load i18n %}{% get_current_language as LANGUAGE_CODE %}<!doctype html>
{# Mail clients ignore stylesheets, so the styles are inline. #}
<html lang="{{ LANGUAGE_CODE }}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"></head>
  <body style="margin: 0; padding: 24px 20px; background: #f8fafc; color: #1e293b; font: 16px/1.5 Inter, system-ui, sans-serif">
    <div style="max-width: 400px; margin: 0 auto; padding: 24px; border-radius: 16px; background: #ffffff">
      <p style="margin: 0; color: #1565c0; font-size: 22px; font-weight: 700">Wordglass</p>
      <p>{% translate "Enter this code to sign in to Wordglass:" %}</p>
      <p style="padding: 16px 8px; border-radius: 16px; background: #e3f2fd; font-size: 24px; font-weight: 700; letter-spacing: 2px; text-align: center; white-space: nowrap">{{ code }}</p>
      <p style="margin: 0; color: #566579; font-size: 14px">{% translate "It works for 10 minutes. Never share it. If you didn’t ask for it, you can ignore this email." %}</p>
    </div>
  </body>
</html>
