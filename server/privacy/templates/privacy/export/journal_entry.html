<article class="card">
  <h2>{{ entry.entry_date|date:"l j F Y" }}</h2>
  <p class="caption">{% if title %}{{ title }} · {% endif %}Mood:&nbsp;{{ mood }}</p>
  {% if answers %}<dl>
    {% for label, answer in answers %}<dt>{{ label }}</dt><dd class="member-text" dir="auto">{{ answer }}</dd>
    {% endfor %}
  </dl>{% endif %}
  {% if entry.text %}<p class="member-text" dir="auto">{{ entry.text }}</p>{% endif %}
</article>
