@import '@fontsource-variable/inter';

:root {
  color-scheme: light dark;
  --fill: #ff7a33;
  --on-fill: #111111;
  --accent: light-dark(#b23f08, #ff7a33);
  --page: light-dark(#fafafa, #050505);
  --card: light-dark(#ffffff, #121212);
  --inset: light-dark(#f1f1f1, #1a1a1a);
  --strong-inset: light-dark(#e5e5e5, #262626);
  --outline: light-dark(#e5e5e5, #2a2a2a);
  --field-edge: light-dark(#767676, #757575);
  --text: light-dark(#111111, #f5f5f5);
  --second: light-dark(#525252, #a3a3a3);
  --good: light-dark(#046c4e, #34d399);
  --caution: light-dark(#92400e, #ffb84d);
  --bad: light-dark(#b91c1c, #f87171);
  --orphan: light-dark(#6d28d9, #b79cff);
  --water: light-dark(#0b63a5, #5cbdf7);
  --nature: light-dark(#166b34, #5bd68a);
  --sick: light-dark(#b4185a, #fb8db8);
  --target: 44px;
}

:root[data-theme='light'] {
  color-scheme: light;
}

:root[data-theme='dark'] {
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    400 0.9375rem/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
h2 {
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.3;
}
h3 {
  font-size: 1.0625rem;
  font-weight: 700;
}
strong {
  font-weight: 700;
}
ul,
ol {
  list-style: none;
  padding: 0;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  display: inline-block;
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
  stroke: currentColor;
}
.icon svg {
  display: block;
}
.ionicon-fill-none {
  fill: none;
}
.ionicon-stroke-width {
  stroke-width: 36px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target);
  min-height: var(--target);
  padding: 8px 20px;
  border: 1px solid var(--field-edge);
  border-radius: 22px;
  background: none;
  font-weight: 700;
  line-height: 1.2;
  overflow-wrap: normal;
  text-align: center;
  cursor: pointer;
  touch-action: manipulation;
}
.button.main {
  border-color: var(--fill);
  background: var(--fill);
  color: var(--on-fill);
  box-shadow: 0 4px 16px #ff7a3340;
}
.button.danger {
  border-color: var(--bad);
  color: var(--bad);
}
.button.quiet {
  padding-inline: 12px;
  border-color: transparent;
  color: var(--accent);
  font-weight: 600;
}
.button:active {
  opacity: 0.7;
}
.button:disabled,
.button[aria-disabled='true'] {
  opacity: 0.45;
  box-shadow: none;
  cursor: not-allowed;
}

@media (hover: hover) {
  .button:where(:not(.main, :disabled)):hover {
    background: var(--inset);
  }
}
