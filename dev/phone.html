<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tallydock</title>
  </head>
  <body>
    <div id="root" class="phone-screen"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
