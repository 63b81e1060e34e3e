<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f2f4f7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0f17" media="(prefers-color-scheme: dark)" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="description" content="Collect dues by UPI Autopay and eNACH mandates" />
    <title>UPI Autopay</title>
  </head>
  <body>
    <div id="root">
      <div class="column starting">
        <div class="card skeleton">
          <div></div>
          <div></div>
          <div></div>
        </div>
      </div>
      <!-- Has the browser find its fonts while the app's code is on its way. -->
      <p class="unseen" aria-hidden="true">₹0 <b>₹0</b></p>
    </div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
