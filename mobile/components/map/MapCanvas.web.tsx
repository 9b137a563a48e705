import 'leaflet/dist/leaflet.css';
import './leaflet.css';
import L from 'leaflet';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { makeStyles, useTheme } from '@/lib/hooks/ui/useTheme';
import { tidyPoint } from './geometry';
import { createPinLayer, toLeaflet } from './leafletPins';
import { FIT_MARGIN, MapControls } from './MapControls';
import { POSITION_NAME } from './pins';
import type { CanvasProps, Frame } from './types';
import { useLatest } from './useLatest';
import { useMapTiles } from './useMapTiles';

const MAX_ZOOM = 21;
const SCALE_BAR_ROOM = 36;

function openMap(element: HTMLElement, fill: boolean | undefined): L.Map {
  const map = L.map(element, {
    center: [0, 0],
    zoom: 0,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    zoomControl: false,
    // Leaflet's own attribution is HTML; ours is text.
    attributionControl: false,
    scrollWheelZoom: Boolean(fill),
    // A double click would otherwise place two pins and zoom as well.
    doubleClickZoom: false,
    // Its timer outlives a map that is closed in mid-zoom, and throws.
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
  });
  L.control.scale({ imperial: false }).addTo(map);
  map.createPane('position').style.zIndex = '640';
  return map;
}

function fit(map: L.Map, { center, latSpan, lngSpan }: Frame): void {
  const { controls, edge } = FIT_MARGIN;
  map.fitBounds(
    [
      [center.lat - latSpan / 2, center.lng - lngSpan / 2],
      [center.lat + latSpan / 2, center.lng + lngSpan / 2],
    ],
    {
      paddingTopLeft: [edge, edge],
      paddingBottomRight: [controls, SCALE_BAR_ROOM],
      animate: false,
    },
  );
}

function useFrame(map: L.Map, frame: Frame): void {
  useEffect(() => {
    const element = map.getContainer();
    let fittedOnce = false;
    const resize = (): void => {
      // A screen beneath another has no size, and is fitted when it shows.
      if (element.clientWidth === 0 || element.clientHeight === 0) return;
      map.invalidateSize({ animate: false });
      if (!fittedOnce) fit(map, frame);
      fittedOnce = true;
    };
    resize();
    const observer = new ResizeObserver(resize);
    observer.observe(element);
    return () => observer.disconnect();
  }, [map, frame]);
}

function addLayer(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

/** A background that follows the pins. Leaflet's own grid is a layer of tiles, and slow to set up. */
function addGrid(map: L.Map): () => void {
  const { classList, style } = map.getContainer();
  const follow = (): void => {
    const { x, y } = map.layerPointToContainerPoint([0, 0]);
    style.backgroundPosition = `${x}px ${y}px`;
  };
  classList.add('site-map-grid');
  map.on('move', follow);
  return () => {
    classList.remove('site-map-grid');
    map.off('move', follow);
  };
}

function Layers({
  map,
  pins,
  position,
  trails,
  frame,
  onPressPin,
  onPressMap,
}: CanvasProps & { map: L.Map }): null {
  const { colors, dark } = useTheme();
  const url = useMapTiles((tiles) => tiles.url);
  const anchorLng = frame.center.lng;
  const pressMap = useLatest(onPressMap);
  const pressPin = useLatest(onPressPin);
  const onPress = onPressPin && pressPin;
  useFrame(map, frame);

  useEffect(() => {
    const tap = ({ latlng }: L.LeafletMouseEvent): void => pressMap(tidyPoint(latlng));
    map.on('click', tap);
    return () => void map.off('click', tap);
  }, [map, pressMap]);

  useEffect(() => {
    if (!url) return addGrid(map);
    const className = dark ? 'site-map-night' : '';
    return addLayer(map, L.tileLayer(url, { maxZoom: MAX_ZOOM, maxNativeZoom: 19, className }));
  }, [map, url, dark]);

  const showPins = useMemo(
    () => createPinLayer(map, { colors, anchorLng, onPress }),
    [map, colors, anchorLng, onPress],
  );
  useEffect(() => () => showPins([]), [showPins]);
  useEffect(() => {
    const show = (): void => showPins(pins);
    show();
    map.on('moveend', show);
    return () => void map.off('moveend', show);
  }, [map, showPins, pins]);

  useEffect(() => {
    if (!trails?.length) return;
    const lines = trails.map((points) => points.map((point) => toLeaflet(point, anchorLng)));
    return addLayer(
      map,
      L.polyline(lines, {
        color: colors.ink,
        weight: 2.5,
        interactive: false,
        className: 'site-map-trail',
      }),
    );
  }, [map, trails, anchorLng, colors]);

  const { lat, lng, accuracyM } = position ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const at = toLeaflet({ lat, lng }, anchorLng);
    const icon = L.divIcon({ className: 'site-map-position', iconSize: [16, 16] });
    const dot = L.marker(at, { icon, pane: 'position', interactive: false, keyboard: false });
    const halo = L.circle(at, {
      radius: Math.max(0, accuracyM || 0),
      color: colors.ink,
      weight: 1,
      dashArray: '3 3',
      fillOpacity: 0.08,
      interactive: false,
    });
    const remove = addLayer(map, L.layerGroup([halo, dot]));
    dot.getElement()?.setAttribute('role', 'img');
    dot.getElement()?.setAttribute('aria-label', POSITION_NAME);
    return remove;
  }, [map, lat, lng, accuracyM, anchorLng, colors]);

  return null;
}

export function MapCanvas(props: CanvasProps): ReactElement {
  const { fill, onRecentre } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const attribution = useMapTiles((tiles) => tiles.url && tiles.attribution);
  const [map, setMap] = useState<L.Map | null>(null);
  const mount = useCallback(
    (element: HTMLDivElement) => {
      const opened = openMap(element, fill);
      setMap(opened);
      return () => void opened.remove();
    },
    [fill],
  );
  const palette = {
    '--ink': colors.ink,
    '--background': colors.background,
    '--hairline': colors.hairline,
  } as CSSProperties;
  return (
    <>
      <div ref={mount} className="site-map" data-testid="map-canvas" style={palette} />
      {map && <Layers {...props} map={map} />}
      {attribution ? (
        <Text variant="tab" tone="muted" style={styles.attribution}>
          {attribution}
        </Text>
      ) : null}
      <MapControls
        onRecentre={onRecentre}
        onZoom={(steps) => map?.setZoom(map.getZoom() + steps)}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '65%',
    paddingHorizontal: space.sm,
    backgroundColor: colors.background,
  },
}));
