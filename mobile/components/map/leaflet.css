.site-map.leaflet-container {
  position: absolute;
  inset: 0;
  /* Holds Leaflet's own z-indexes beneath the app's controls and dialogs. */
  z-index: 0;
  background: transparent;
  font:
    12px/1 Poppins_600SemiBold,
    sans-serif;
}

.site-map.site-map-grid {
  background:
    linear-gradient(var(--hairline) 1px, transparent 0) 0 0 / 64px 64px,
    linear-gradient(90deg, var(--hairline) 1px, transparent 0) 0 0 / 64px 64px;
}

.site-map-night {
  filter: grayscale(1) invert(1) brightness(0.85);
}

.site-map .site-map-pin {
  display: flex;
  align-items: center;
  justify-content: center;
}

.site-map-pin span {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: center;
  padding: 0 2px;
  border: 2px solid;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
}

.site-map-pin:active span {
  opacity: 0.6;
}

/* Where pins crowd, a click on one's face must not land on its neighbour's wider target. */
@media (pointer: fine) {
  .site-map .leaflet-marker-icon.site-map-pin.leaflet-interactive {
    pointer-events: none;
  }

  .site-map-pin.leaflet-interactive span {
    pointer-events: auto;
  }
}

.site-map-position {
  box-sizing: border-box;
  border: 3px solid var(--background);
  border-radius: 50%;
  background: var(--ink);
  box-shadow: 0 0 0 1.5px var(--ink);
}

.site-map .leaflet-control-scale {
  margin: 0 0 10px 10px;
  pointer-events: none;
}

.site-map .leaflet-control-scale-line {
  border-color: var(--ink);
  background: var(--background);
  color: var(--ink);
  font-size: 11px;
  text-shadow: none;
}
