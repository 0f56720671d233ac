{% extends "base.html" %}
{% set title = "Privacy notice" %}

{% block content %}
<blockquote>
  <p>
    We keep what we need to evaluate your application, let you run visits and pay you. We don't sell your
    data, show ads or track your location.
  </p>
</blockquote>

<h2>What we hold, and why</h2>
<ul>
  <li>
    <strong>Account.</strong> Your email, a scrambled form of your password and the phones you are signed in
    on, to keep your account secure.
  </li>
  <li>
    <strong>Profile and contact details.</strong> Your name, phone, public email, city, experience, licence
    number and training progress, to evaluate your application and work with you.
  </li>
  <li>
    <strong>Financial details.</strong> Your payout account, your leases and your payouts, to pay you and keep
    our accounts.
  </li>
  <li>
    <strong>Properties and visits.</strong> Your reservations, and the prospects' names, phone numbers, notes
    and outcomes that you enter. Tell prospects that you record these.
  </li>
  <li>
    <strong>Door access.</strong> Which lock you were given a code for, and when, to protect the homes. This
    log never contains the code itself.
  </li>
  <li>
    <strong>Usage data.</strong> Which screens you open and when, linked to your account, to improve the app.
    You can turn this off.
  </li>
  <li>
    <strong>Diagnostics.</strong> Error reports with the app's version and your phone's operating system,
    linked to your account, to fix faults.
  </li>
</ul>

<h2>Who sees it</h2>
<p>
  The platform's operations staff see your profile, visits, door access, payouts and diagnostics. Listings for
  the properties that you represent show your name, phone and public email to everyone. The app sends data
  only to the platform's own server.
</p>

<h2>On your phone</h2>
<p>
  So that it works without signal, the app stores your profile, agenda and properties on your phone. It never
  stores access codes or your IBAN there. Signing out erases the stored copy.
</p>

<h2>How long we keep it</h2>
<p>
  Usage data, diagnostics and notifications are deleted after 90 days. A phone is signed out after 30 days
  without use. Everything else stays until you delete your account.
</p>

<h2>Your choices</h2>
<p>
  In the app's Profile you can correct your contact and payout details. Under Privacy you can export your
  data, turn usage data off, which also erases what was collected, and delete your account. For any other
  correction, an objection or a complaint, contact operations. You can also complain to your data protection
  authority.
</p>

<h2>Deleting your account</h2>
<p>
  You can withdraw your consent at any time by deleting your account, in the app or
  <a href="delete-account">on the web</a>.
</p>
{% include "deletion_effects.html" %}
<p>We also keep the log of our staff's decisions, such as why an application was declined.</p>
{% endblock %}
