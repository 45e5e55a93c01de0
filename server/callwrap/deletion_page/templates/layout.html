<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Callwrap account</title>
    $style
  </head>
  <body>
    <header>
      <svg viewBox="0 0 100 100" aria-hidden="true">
        <g transform="rotate(-13 10 41)">
          <rect x="11" y="24" width="79" height="17" rx="4" />
          <path class="stripes" d="M27 22h9l-10 21h-9zM49 22h9l-10 21h-9zM71 22h9l-10 21h-9z" />
        </g>
        <path
          d="M14 45h72a4 4 0 0 1 4 4v34a10 10 0 0 1-10 10H20a10 10 0 0 1-10-10V49a4 4 0 0 1 4-4z"
        />
        <path class="check" d="M35 69l10.5 10.5L66 58" />
      </svg>
      Callwrap
    </header>
    <main>$content</main>
  </body>
</html>
