/* The colors, type sizes and radii repeat the app's theme in apps/mobile/src/theme. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin-ext-wght-normal.woff2") format("woff2");
  unicode-range: U+100-130, U+132-151, U+154-24F;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin-wght-normal.woff2") format("woff2");
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F;
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --outline: #e2e8f0;
  --field-outline: #7c8ba1;
  --text: #1e293b;
  --text-secondary: #566579;
  --primary: #1565c0;
  --on-primary: #ffffff;
  --primary-container: #e3f2fd;
  --warning: #8a5300;
  --warning-container: #fff4d9;
  --error: #c62828;
  --error-container: #feecec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --outline: #334155;
    --text: #f1f5f9;
    --text-secondary: #a8b5c7;
    --primary: #90caf9;
    --on-primary: #0b2545;
    --primary-container: #173455;
    --warning: #ffdf87;
    --warning-container: #3d3218;
    --error: #feb1b1;
    --error-container: #43212a;
  }
}

* { box-sizing: border-box; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

html {
  min-height: 100%;
  background: linear-gradient(var(--primary-container), var(--background) 20rem) var(--background);
}

body {
  display: flex;
  flex-direction: column;
  max-width: 28rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 32px 20px 16px;
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

body.document { max-width: 42rem; }

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

main { display: flex; flex: 1; flex-direction: column; gap: 16px; padding: 32px 0 24px; }
h1, h2, p, ul { margin: 0; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; hyphens: auto; }
h2 { font-size: 1.125rem; line-height: 1.3; }
ul { display: grid; gap: 6px; padding-left: 20px; }
li::marker { color: var(--primary); }
a { color: var(--primary); }
strong { color: var(--text); font-weight: 600; }
form { display: grid; gap: 16px; }

section {
  display: grid;
  gap: 10px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
}

.lead { color: var(--text-secondary); }
.note { color: var(--text-secondary); font-size: 0.875rem; text-align: center; }
.alert { padding: 12px 16px; border-radius: 16px; color: var(--warning); background: var(--warning-container); }

.field { display: grid; gap: 6px; }
.field label { color: var(--text-secondary); font-size: 0.875rem; font-weight: 600; }

.field input {
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  border: 1px solid var(--field-outline);
  border-radius: 16px;
  color: inherit;
  background: var(--surface);
  font: inherit;
}

.field input:focus-visible { outline-offset: -1px; }
.field input[aria-invalid="true"] { border-color: var(--error); outline-color: var(--error); }
.field input[name="code"] { font-size: 1.375rem; font-weight: 600; letter-spacing: 0.12em; text-align: center; text-transform: uppercase; }
.errorlist { padding: 0; color: var(--error); font-size: 0.875rem; list-style: none; }

.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; }
.checkbox input { flex: none; width: 24px; height: 24px; margin: 0; accent-color: var(--error); }

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 10px 24px;
  border: 0;
  border-radius: 26px;
  color: var(--on-primary);
  background: var(--primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active { opacity: 0.8; }
.button.plain { color: var(--primary); background: none; }
.button.destructive { background: var(--error); }

footer nav { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 4px; }
footer a { padding: 12px 10px; color: var(--text-secondary); font-size: 0.875rem; }
footer a[aria-current] { color: var(--text); font-weight: 600; text-decoration: none; }
