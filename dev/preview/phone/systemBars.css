.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 2px 28px 0 40px;
  color: var(--color-text);
  font:
    16px var(--font-bodyBold),
    sans-serif;
}

/* Generated content, so that tests do not match the clock as the app's text. */
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.system-bars[data-compact='true'] .status-bar {
  padding: 0 10px;
  font-size: 12px;
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: var(--color-text);
}
