.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  flex: none;
  width: 410px;
  max-height: 100%;
  padding: 20px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

/* The dev server loads Tailwind's reset only with the app, which runs in the iframe. */
:where(.panel) * {
  box-sizing: border-box;
  margin: 0;
  border: 0;
  color: inherit;
  font: inherit;
}

.panel h1 {
  font-size: 22px;
  font-family: Figtree_700Bold, sans-serif;
  line-height: 30px;
}

.panel h2,
.panel strong {
  font-family: Figtree_700Bold, sans-serif;
}

.panel p,
.panel output {
  color: var(--text-muted);
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 12px 16px 14px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
}

.panel button,
.panel select {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--fill);
  font-size: 13px;
  font-family: Figtree_700Bold, sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:hover {
  filter: brightness(0.95);
}

.panel button.panel-primary,
.panel button[aria-pressed='true'] {
  background: var(--accent);
  color: #ffffff;
}

.panel-buttons {
  display: flex;
  gap: 8px;
}

.panel-buttons > * {
  flex: auto;
}

.panel-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px 24px;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}

.panel-row output {
  width: 62px;
  text-align: right;
  font-variant-numeric: tabular-nums;
}

.panel-row [type='range'] {
  width: 190px;
  margin-left: auto;
  accent-color: var(--accent);
}

.panel-row [role='switch'] {
  flex: none;
  width: 36px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 8px, transparent 9px) left / 22px no-repeat #8a8a93;
  cursor: pointer;
  transition: background 0.15s;
}

.panel-row [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

#root .panel input:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.panel-choices {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--fill);
}

.panel-choices button {
  padding: 3px 9px;
  border-radius: 8px;
  font-size: 12px;
  text-transform: capitalize;
}

.panel-notification {
  display: grid;
  padding: 8px 12px;
  border-radius: 12px;
  background: light-dark(#dcf7ea, #0b2e24);
}

.panel-notification[data-empty='true'] {
  background: var(--fill);
  color: var(--text-muted);
}
