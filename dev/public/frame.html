<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Pedalane preview</title>
  <link rel="stylesheet" href="/frame.css" />
  <iframe title="Phone" src="/"></iframe>
  <!-- Preview.tsx renders the controls here, from inside the iframe. -->
  <aside id="controls"></aside>
</html>
