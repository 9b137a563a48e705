import { rmSync } from 'node:fs';
import { replaceProcess, world } from '../fakes/state';
import { installPhoneClock, trackTimers } from './clock';

jest.mock('react-native/Libraries/AppState/AppState', () =>
  jest.requireActual('../fakes/appState'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
// The preset turns every asset into the same number, which would hide the wrong sound.
jest.mock('@/assets/sounds/alarm.wav', () => 'alarm');
jest.mock('@/assets/sounds/failure.wav', () => 'failure');
jest.mock('@/assets/sounds/success.wav', () => 'success');

// One React outlives every kill, so that a test's own `render` can mount a freshly loaded app.
const react = jest.requireActual('react');
jest.doMock('react', () => react);

installPhoneClock();
const cancelTimers = trackTimers();

afterAll(() => {
  replaceProcess();
  cancelTimers();
  rmSync(world.root, { recursive: true, force: true });
});
