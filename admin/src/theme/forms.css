.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}
.field label {
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: var(--target);
  padding: 9px 12px;
  border: 1px solid var(--field-edge);
  border-radius: 10px;
  background: var(--card);
  font-size: 1rem;
  outline-offset: 0;
}
.field textarea {
  min-height: 72px;
  resize: vertical;
  field-sizing: content;
}
.field [aria-invalid='true'] {
  border-color: var(--bad);
  box-shadow: 0 0 0 1px var(--bad);
}
.error {
  color: var(--bad);
  font-weight: 600;
}

.with-unit {
  position: relative;
}
.field .with-unit input:not(:only-child) {
  padding-right: 52px;
}
.with-unit span {
  position: absolute;
  top: 50%;
  right: 12px;
  color: var(--second);
  font-size: 0.8125rem;
  font-weight: 600;
  pointer-events: none;
  transform: translateY(-50%);
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}

.checkbox {
  display: flex;
  gap: 12px;
  min-height: var(--target);
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 20px;
  border: 1px dashed var(--field-edge);
  border-radius: 14px;
  text-align: center;
}
.drop-zone:hover {
  background: var(--inset);
}
.drop-zone:focus-within {
  outline: 2px solid var(--accent);
}

/* The input itself covers the zone, so that choosing and dropping files are both the browser's own. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
progress {
  width: 100%;
  accent-color: var(--accent);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips .button {
  padding-inline: 8px;
}
.chips .button[aria-pressed='true'] {
  border-color: var(--text);
  background: var(--text);
  color: var(--page);
}
