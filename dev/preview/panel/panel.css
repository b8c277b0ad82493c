.wide-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 64px);
  padding: 0 16px;
  background: radial-gradient(at 45% 30%, var(--color-surface), var(--color-backgroundDeep) 70%);
}

.wide-layout > div {
  flex: none;
}

.phone-frame {
  position: absolute;
  border: 0;
  border-radius: 48px;
  box-shadow:
    0 0 0 9px #02060c,
    0 0 0 11px var(--color-border),
    0 30px 80px #000a;
  transform-origin: top left;
}

.device-panel {
  display: flex;
  flex: 0 1 340px;
  flex-direction: column;
  gap: 18px;
  box-sizing: border-box;
  max-height: calc(100vh - 24px);
  padding: 20px;
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: 24px;
  background: var(--color-surface);
  color: var(--color-textSecondary);
  font:
    13px/18px var(--font-body),
    sans-serif;
}

.device-panel h1 {
  margin: 0 0 -12px;
  color: var(--color-text);
  font:
    26px var(--font-title),
    serif;
}

.device-panel :is(p, fieldset, dl, dd) {
  min-width: 0;
  margin: 0;
  border: 0;
}

.device-panel fieldset {
  display: grid;
  gap: 8px;
  padding: 8px 0 0;
}

.device-panel :is(legend, dt) {
  padding: 0;
  color: var(--color-textTertiary);
  font:
    11px/18px var(--font-data),
    monospace;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

.device-panel :is(input, dd) {
  color: var(--color-text);
  font:
    13px/18px var(--font-data),
    monospace;
}

.device-panel [role='alert'] {
  color: var(--color-prohibitedLight);
}

.device-panel button {
  height: 34px;
  padding: 0 4px;
  border: 0;
  border-radius: 9px;
  background: none;
  color: inherit;
  font:
    13px var(--font-bodySemibold),
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.device-panel button:hover,
.device-panel button[type='submit'] {
  background: var(--color-surfaceRaised);
  color: var(--color-text);
}

.device-panel button[aria-pressed='true'] {
  background: var(--color-accent);
  color: var(--color-background);
}

.option-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-background);
}

.option-buttons button {
  flex: 1 0 30%;
}

.device-panel form {
  display: grid;
  grid-template-columns: 1fr 1fr 64px;
  align-items: end;
  gap: 8px;
}

.device-panel input {
  box-sizing: border-box;
  width: 100%;
  height: 34px;
  margin-top: 4px;
  padding: 0 10px;
  border: 1px solid var(--color-border);
  border-radius: 9px;
  background: var(--color-background);
}

.device-panel dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 16px;
  padding-top: 14px;
  border-top: 1px solid var(--color-border);
}

.device-panel dd {
  overflow-wrap: anywhere;
  text-align: right;
}

.mail {
  padding: 8px 12px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-background);
  overflow-wrap: anywhere;
}

.mail summary {
  color: var(--color-text);
  cursor: pointer;
}

.mail small {
  display: block;
  color: var(--color-textTertiary);
  font:
    11px/18px var(--font-data),
    monospace;
}

.device-panel .mail p {
  margin-top: 6px;
  white-space: pre-line;
}
