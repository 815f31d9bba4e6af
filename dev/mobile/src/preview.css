/* The preview's own interface. Only the last rule matches an element of the app. */
.preview {
  color-scheme: light dark;
  --stage: light-dark(#dde5ef, #080d19);
  --surface: light-dark(#ffffff, #1e293b);
  --surface-variant: light-dark(#f1f5f9, #2a374b);
  --text: light-dark(#1e293b, #f1f5f9);
  --text-secondary: light-dark(#566579, #a8b5c7);
  --primary: light-dark(#1565c0, #90caf9);
  --on-primary: light-dark(#ffffff, #0b2545);
  --error: light-dark(#c62828, #feb1b1);
  color: var(--text);
  font:
    14px/20px Inter_400Regular,
    sans-serif;
}
.preview h1 {
  margin: 0 0 2px;
  font:
    22px/28px Inter_700Bold,
    sans-serif;
  letter-spacing: -0.4px;
}
.preview p {
  margin: 0;
  color: var(--text-secondary);
}
.preview p[role='alert'] {
  color: var(--error);
}
.preview button {
  border: 0;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.preview button:focus-visible {
  outline: 2px solid var(--primary);
}
.preview button:hover {
  filter: brightness(0.96);
}

.stage {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: 100% / minmax(0, 1fr) 414px minmax(360px, 1fr);
  place-items: center;
  background: var(--stage);
}
.phone {
  grid-column: 2;
  overflow: hidden;
  border: 12px solid #10151f;
  border-radius: 58px;
  box-shadow:
    0 0 0 1.5px #475569,
    0 24px 60px rgb(15 23 42 / 30%);
}
.phone iframe {
  display: block;
  border: 0;
}
.stage aside {
  display: grid;
  justify-self: start;
  gap: 12px;
  box-sizing: border-box;
  max-width: 430px;
  max-height: 100%;
  overflow-y: auto;
  padding: 24px 20px 24px 32px;
}
.stage section {
  display: grid;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.stage fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}
.stage legend {
  margin-bottom: 6px;
  padding: 0;
  font-family: Inter_600SemiBold, sans-serif;
}
.stage fieldset p {
  width: 100%;
  font-size: 12px;
}
.stage fieldset button {
  padding: 6px 12px;
  border-radius: 16px;
  font:
    13px/18px Inter_500Medium,
    sans-serif;
}
.stage fieldset button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
.stage fieldset .thumbnail {
  padding: 3px;
  border-radius: 11px;
}
.thumbnail img {
  display: block;
  height: 58px;
  border-radius: 8px;
}

.chooser {
  inset: auto 0 0;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  padding: 24px 20px 34px;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}
.chooser::backdrop {
  background: rgb(15 23 42 / 55%);
}
.chooser button {
  width: 100%;
  margin-top: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  text-align: left;
}
.chooser button:disabled {
  opacity: 0.6;
}
.chooser strong {
  display: block;
  font:
    16px/22px Inter_600SemiBold,
    sans-serif;
}
.chooser small {
  color: var(--text-secondary);
  font-size: inherit;
}
.chooser .cancel {
  background: none;
  color: var(--primary);
  text-align: center;
}

.viewfinder {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: radial-gradient(120% 70% at 50% 35%, #5a3d26, #20140c);
}
.viewfinder img {
  width: 100%;
  margin-top: -32%;
  mask-image: linear-gradient(transparent, #000 4%, #000 96%, transparent);
}
.viewfinder.torch {
  filter: brightness(1.25);
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
