<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clarino preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/shell.css" />
  </head>
  <body>
    <main class="phone">
      <iframe title="Clarino" name="app" allow="autoplay; clipboard-read; clipboard-write"></iframe>
    </main>
    <aside aria-label="Simulator">
      <header>
        <h1>Clarino preview</h1>
        <p class="note">The real audio engine in a simulated phone.</p>
      </header>
      <div id="panel-sections"></div>
    </aside>
    <script>
      // The app opens at the route in the address bar.
      frames.app.location.replace(location.href);
    </script>
  </body>
</html>
