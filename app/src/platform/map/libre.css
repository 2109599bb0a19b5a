/* MapLibre's own sheet is mostly controls and popups, which the app does not use. */
.maplibregl-map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  -webkit-tap-highlight-color: transparent;
}

.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}

.maplibregl-canvas:focus-visible {
  outline-offset: -3px;
}

.maplibregl-marker {
  display: flex;
  pointer-events: none;
  will-change: transform;
}

/* Pins stand in front of dots. */
.maplibregl-marker-anchor-bottom {
  z-index: 1;
}

.maplibregl-interactive {
  cursor: grab;
  touch-action: none;
  user-select: none;
}
