.glass-backdrop {
  position: absolute;
  inset: 0;
  backdrop-filter: blur(18px);
  pointer-events: none;
}

.date-time-input {
  height: 56px;
  padding: 0 16px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  outline: none;
  background: var(--color-background);
  color: var(--color-text);
  font:
    16px var(--font-data),
    monospace;
}

.date-time-input:focus-within {
  border-color: var(--color-accent);
}

.document-viewer {
  flex: 1;
  min-height: 0;
  border: 0;
}

/* A phone's multiline TextInput starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
