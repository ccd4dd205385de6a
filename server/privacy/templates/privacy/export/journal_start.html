<!doctype html>
<html lang="en-GB">
<head>
  {% include "privacy/head.html" %}
  <title>My journal</title>
</head>
<body>
<main>
<p class="brand">Sunpatch</p>
<h1>My journal</h1>
<p class="caption">{% if entry_count %}{{ entry_count }} entr{{ entry_count|pluralize:"y,ies" }}, newest first.{% else %}No entries yet.{% endif %}</p>
