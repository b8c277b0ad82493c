.map-view,
.map-view > div {
  position: absolute;
  inset: 0;
  /* Keeps the z-indexes of Leaflet's panes from competing with the app's controls. */
  isolation: isolate;
  user-select: none;
}

.map-view .leaflet-container {
  background: none;
  outline: none;
}

/* Hides the seams between tiles at fractional zoom. Leaflet does this only for <img> tiles. */
.map-view .leaflet-tile {
  mix-blend-mode: plus-lighter;
}

.map-marker-content {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
}

/* Between Leaflet's tile pane and its overlay pane, which holds the zones. */
.map-view .leaflet-labels-pane {
  z-index: 300;
}

/* Below the town centre, where zones and clusters often are. */
.town-label span {
  position: absolute;
  transform: translate(-50%, 11px);
  font-family: var(--font-bodySemibold), sans-serif;
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--color-backgroundDeep),
    0 0 4px var(--color-backgroundDeep);
}

.town-label span::after {
  content: attr(data-town-name);
}

.map-attribution {
  position: absolute;
  left: 16px;
  margin: 0 0 4px;
  padding: 1px 5px;
  border-radius: 6px;
  background: color-mix(in srgb, var(--color-background) 80%, transparent);
  color: var(--color-textTertiary);
  font:
    11px var(--font-body),
    sans-serif;
  opacity: 0.8;
  pointer-events: none;
}

.map-view[data-interactive='false'] {
  pointer-events: none;
}

.map-view[data-interactive='false'] .map-attribution {
  left: 4px;
}
