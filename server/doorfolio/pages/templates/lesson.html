{% extends "base.html" %}
{% set words_per_minute = 200 %}
{% set reading_minutes = ((body_markdown | wordcount) // words_per_minute) + 1 %}

{% block category %}Partner training · {{ reading_minutes }} min read{% endblock %}

{% block content %}{{ body_markdown | markdown | safe }}{% endblock %}
