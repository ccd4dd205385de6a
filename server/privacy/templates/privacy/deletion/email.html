{% extends "privacy/deletion/base.html" %}
{% block content %}
<h1>Delete your account</h1>
<p>This removes your profile, goals, journal, photos, posts and replies for good. If you'd like a copy first, you can export your data from Settings in the app.</p>
<form class="card" method="post" action="{% url 'delete-account' %}">
  {% csrf_token %}
  <label for="email">Your e-mail address</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required>
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button>Send me a code</button>
</form>
<p class="caption">We'll e-mail you a code to check that it's you. Nothing is deleted yet.</p>
{% endblock %}
