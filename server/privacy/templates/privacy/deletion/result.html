{% extends "privacy/deletion/base.html" %}
{% block content %}
{% if has_account %}
<h1>Your account is deleted</h1>
<p>You're signed out everywhere, and the app will clear itself the next time it's opened with a connection. Everything you stored with us will be gone within 30 days.</p>
<p>Thank you for spending time with us. You're welcome back whenever you like.</p>
{% else %}
<h1>No account found</h1>
<p>There's no Sunpatch account for <strong>{{ email }}</strong>, so nothing was deleted. You may have signed in with another address.</p>
<a href="{% url 'delete-account' %}">Try another address</a>
{% endif %}
{% endblock %}
