<!doctype html>
<html lang="en-GB">
<head>
  {% include "privacy/head.html" %}
  <title>Delete your Sunpatch account</title>
</head>
<body>
  <main>
    <p class="brand">Sunpatch</p>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
