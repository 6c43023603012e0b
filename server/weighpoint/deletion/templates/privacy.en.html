{% extends "privacy.html" %}
{% block direction %}ltr{% endblock %}
{% block title %}Your data in Weighpoint{% endblock %}
{% block language_link %}<a href="?language=ar" lang="ar">العربية</a>{% endblock %}
{% block content %}
<p>
  <bdi>{{ operator_name }}</bdi> runs this service for its collection agents and is responsible for your data.
  The app has no advertising, and encrypts everything that it sends.
</p>

<h2>What is collected, and why</h2>
<ul>
  <li><b>Your name, phone number and sign-in ID</b>, from the sign-in service, and your assigned area, to run your account.</li>
  <li>
    <b>Your identity check:</b> its result, the reason if it is declined, and when you tried. An outside verification
    provider checks your documents. They go straight to the provider and are not stored here.
  </li>
  <li><b>Your collections:</b> recycler, material, weight, grade, points, time, and your reason if you void one, to award points.</li>
  <li><b>Your location</b>, once for each collection and only if you allow it, to show where it took place.</li>
  <li><b>Your network address</b>, in server logs, to keep the service secure.</li>
</ul>
<p>
  The camera only reads recycler codes. No picture is saved or sent. On Android, codes are read on the phone by
  Google's ML Kit, which sends Google technical data: device model, app version, an installation identifier and
  performance figures.
</p>

<h2>How long it is kept</h2>
<p>
  Your data is kept until you ask for deletion. <b>Your personal data is then erased after
  {{ delay_days }} {{ "day" if delay_days == 1 else "days" }}:</b> your name, phone number, area, sign-in ID, identity check
  (here and at the provider), locations and void reasons. You are signed out on every phone. If the provider
  cannot be reached, we keep asking it until it has erased its copy.
</p>
<p>Copies in backups and server logs are removed when those expire. Two things stay:</p>
<ul>
  <li>Collections and points, without your personal data, so that recyclers keep their balances.</li>
  <li>
    If your account is suspended, a scrambled fingerprint (a keyed hash) of your sign-in ID, so that signing up
    again does not lift the suspension.
  </li>
</ul>

<h2>How to ask for deletion</h2>
<p>In the app, choose <b>Request data deletion</b> in Profile or on the verification screen.</p>
<p>
  Without the app, write to <a href="mailto:{{ contact_email }}" dir="ltr">{{ contact_email }}</a> with the name and phone
  number of your account. Use the same address to ask for a copy of your data, or to withdraw a request before the erasure.
</p>
{% endblock %}
