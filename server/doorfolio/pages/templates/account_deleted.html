{% extends "base.html" %}
{% set title = "Your account is deleted" %}

{% block content %}
<p>A confirmation is on its way to your email address. You can now remove the app from your phone.</p>
{% include "deletion_effects.html" %}
{% endblock %}
