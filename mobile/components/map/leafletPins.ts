import type { LatLng } from '@patrol/core';
import L from 'leaflet';
import { size, type Palette } from '@/constants/theme';
import { CLUSTER_ZOOM_STEPS, clusterProperties, isCluster } from './clusters';
import { lngNear } from './geometry';
import { pinLook, pinName, pinSignature } from './pins';
import type { MapPin } from './types';

export function toLeaflet({ lat, lng }: LatLng, anchorLng: number): L.LatLngTuple {
  return [lat, lngNear(lng, anchorLng)];
}

interface PinContext {
  colors: Palette;
  anchorLng: number;
  onPress?: (id: string) => void;
}

interface DrawnPin {
  signature: string;
  marker: L.Marker;
  ring: L.Circle | null;
}

type ShowPins = (pins: readonly MapPin[]) => void;

function drawPin(map: L.Map, pin: MapPin, { colors, anchorLng, onPress }: PinContext): DrawnPin {
  const look = pinLook(pin, colors);
  const at = toLeaflet(pin, anchorLng);
  // An element, since Leaflet would read a string as HTML.
  const face = document.createElement('span');
  if (pin.shape !== 'scan') face.textContent = pin.label || '•';
  Object.assign(face.style, {
    minWidth: `${look.size}px`,
    height: `${look.size}px`,
    borderRadius: `${look.corner}px`,
    borderColor: look.edge,
    background: look.fill,
    color: look.text,
  });
  const marker = L.marker(at, {
    icon: L.divIcon({
      html: face,
      className: 'site-map-pin',
      iconSize: [size.target, size.target],
    }),
    title: pinName(pin),
    interactive: Boolean(onPress),
    keyboard: Boolean(onPress),
    zIndexOffset: look.layer * 1000,
  }).addTo(map);
  const press = (): unknown =>
    isCluster(pin.id) ? map.setView(at, map.getZoom() + CLUSTER_ZOOM_STEPS) : onPress?.(pin.id);
  marker.on('click', press);
  marker.on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && press());
  const element = marker.getElement();
  element?.setAttribute('role', onPress ? 'button' : 'img');
  element?.setAttribute('aria-label', pinName(pin));
  element?.setAttribute('data-tone', pin.tone);
  const ring = pin.radiusM
    ? L.circle(at, {
        radius: pin.radiusM,
        color: look.ring,
        weight: 1,
        fillOpacity: look.ringOpacity,
        interactive: false,
      }).addTo(map)
    : null;
  return { signature: pinSignature(pin), marker, ring };
}

/** Keeps the map's pins in step with a list, touching only those that changed. */
export function createPinLayer(map: L.Map, context: PinContext): ShowPins {
  const drawn = new Map<string, DrawnPin>();

  return (all) => {
    const { x: width, y: height } = map.getSize();
    const project = (pin: MapPin): L.Point =>
      map.latLngToContainerPoint(toLeaflet(pin, context.anchorLng));
    const pins = clusterProperties(all, { width, height, project });
    const wanted = new Map(pins.map((pin) => [pin.id, pinSignature(pin)]));
    for (const [id, { signature, marker, ring }] of drawn) {
      if (wanted.get(id) === signature) continue;
      marker.remove();
      ring?.remove();
      drawn.delete(id);
    }
    for (const pin of pins) if (!drawn.has(pin.id)) drawn.set(pin.id, drawPin(map, pin, context));
    // Screen readers and the Tab key follow the document, so it holds the pins in their order.
    let following: HTMLElement | undefined;
    for (const pin of [...pins].reverse()) {
      const element = drawn.get(pin.id)?.marker.getElement();
      if (element && following && element.nextSibling !== following) following.before(element);
      following = element;
    }
  };
}
