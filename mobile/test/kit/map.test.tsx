import { distanceM } from '@patrol/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SiteMap, type MapPin } from '@/components/map';
import { frameAround } from '@/components/map/geometry';
import { fitted, project, unproject } from '@/components/map/planView';
import { isAndroid, world } from '../fakes/state';

const pin = (label: string, lat: number, lng: number): MapPin => ({
  id: label,
  label,
  title: 'Gate',
  lat,
  lng,
  radiusM: 30,
  shape: 'checkpoint',
  tone: 'normal',
});
const acrossTheDateLine = [pin('1', -16.8, 179.999), pin('2', -16.801, -179.999)];

test.each([true, false])('pins are named in order and can be pressed (map key: %s)', (hasKey) => {
  world.device.build.hasGoogleMapsKey = hasKey;
  const onPressPin = jest.fn();
  render(
    <SiteMap
      pins={[...acrossTheDateLine, pin('3', NaN, 0)]}
      position={{ lat: -16.8, lng: 180, accuracyM: 8 }}
      trails={[acrossTheDateLine]}
      onPressPin={onPressPin}
    />,
  );
  expect(screen.queryAllByTestId('native-map')).toHaveLength(isAndroid && !hasKey ? 0 : 1);
  expect(screen.getAllByLabelText(/Gate/).map(({ props }) => props.accessibilityLabel)).toEqual([
    '1. Gate',
    '2. Gate',
  ]);
  fireEvent.press(screen.getByLabelText('2. Gate'));
  expect(onPressPin).toHaveBeenCalledWith('2');
});

test('the plan is to scale across the date line, and a tap on a pin gives its place', () => {
  const view = fitted(frameAround({ pins: acrossTheDateLine }), { width: 328, height: 260 });
  const [first, second] = acrossTheDateLine;
  const [a, b] = acrossTheDateLine.map((point) => project(view, point));
  expect(view.metresPerPixel).toBeLessThan(2);
  expect(Math.hypot(a.x - b.x, a.y - b.y) * view.metresPerPixel).toBeCloseTo(
    distanceM(first, second),
    0,
  );
  expect(unproject(view, b.x, b.y)).toEqual({ lat: second.lat, lng: second.lng });
});

test('an officer far from the site does not shrink it to a dot', () => {
  const pins = [pin('1', 52, 4)];
  expect(frameAround({ pins, position: { lat: 52.1, lng: 4, accuracyM: 5 } })).toEqual(
    frameAround({ pins }),
  );
});
