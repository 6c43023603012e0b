const STYLES = `
  :root { color-scheme: light dark; --page: #f4f5fb; --card: #fff; --text: #1b1d2a; --muted: #555a70;
    --border: #7d8299; --accent: #3b3fb6; --on-accent: #fff; --danger: #b3261e; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #14151d; --card: #21232f; --text: #ececf4; --muted: #a9adc2;
      --accent: #aeb1ff; --on-accent: #14151d; --danger: #ffb4ab; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
  main { max-width: 420px; margin: 0 auto; padding: 24px 16px; display: grid; gap: 12px; }
  h1 { margin: 0; font-size: 24px; }
  h2 { margin: 0; font-size: 18px; }
  p { margin: 0 0 4px; color: var(--muted); }
  .eyebrow { margin: 0; color: var(--accent); font-size: 13px; font-weight: 700; }
  form { display: grid; gap: 8px; }
  .card { padding: 14px; border-radius: 12px; background: var(--card); }
  label { font-weight: 600; }
  input, button { width: 100%; min-height: 48px; padding: 0 14px; border-radius: 8px; font: inherit;
    border: 1px solid var(--border); background: transparent; color: inherit; }
  button { font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.7; }
  button.primary { border-color: var(--accent); background: var(--accent); color: var(--on-accent); }
  button.danger { border-color: var(--danger); color: var(--danger); }
`;

/** Renders a phone-sized page of a development service. `content` is HTML, `styles` is CSS. */
export function renderPage({ serviceName, title, content, styles = '' }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLES}${styles}</style>
  </head>
  <body>
    <main>
      <p class="eyebrow">${serviceName}</p>
      <h1>${title}</h1>
      ${content}
    </main>
  </body>
</html>`;
}
