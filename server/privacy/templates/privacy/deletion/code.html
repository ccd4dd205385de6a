{% extends "privacy/deletion/base.html" %}
{% block content %}
<h1>Check your e-mail</h1>
<p>We've sent a six-digit code to <strong>{{ email }}</strong>.</p>
<form class="card" method="post" action="{% url 'confirm-account-deletion' %}">
  {% csrf_token %}
  <input name="email" type="hidden" value="{{ email }}">
  <label for="code">Your code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" value="{{ code }}" required>
  <label for="confirmation">Type DELETE to confirm</label>
  <input id="confirmation" name="confirmation" autocomplete="off" value="{{ confirmation }}" required>
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button>Delete my account</button>
</form>
<p class="caption">This can't be undone.</p>
<a href="{% url 'delete-account' %}">Start again</a>
{% endblock %}
