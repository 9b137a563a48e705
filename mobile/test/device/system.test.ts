import { phone } from '../support/phone';
import { adapter } from './adapters';

const settle = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => phone.reset());

test('gaining or changing the network asks for a sync, and no outside address is probed', () => {
  const handler = jest.fn();
  const stop = adapter('connectivity').onReconnect(handler);
  phone.setNetwork('none');
  expect(handler).not.toHaveBeenCalled();
  phone.setNetwork('wifi');
  phone.setNetwork('cellular');
  stop();
  phone.setNetwork('wifi');
  expect(handler).toHaveBeenCalledTimes(2);
  expect(phone.state.reachabilityProbes).toBe(0);
});

test('locking and opening the phone are one foreground change each', () => {
  const changes: boolean[][] = [];
  const { onForegroundChange, isInForeground } = adapter('appState');
  onForegroundChange((active) => changes.push([active, isInForeground()]));
  phone.lock();
  phone.open();
  expect(changes).toEqual([
    [false, false],
    [true, true],
  ]);
});

test('every success and failure sounds; coming into range is only felt', async () => {
  for (const kind of ['inRange', 'success', 'success', 'failure'] as const) {
    adapter('signals').signal(kind);
    await settle();
  }
  expect(phone.state.sounds).toEqual(['success', 'success', 'failure']);
  expect(phone.state.haptics).toEqual(['heavy', 'success', 'success', 'error']);
});

test('the default server is the one set at build time, if any', () => {
  expect(adapter('serverAddress').defaultServerAddress()).toBeNull();
  phone.state.build.serverUrl = 'https://patrol.example.com';
  expect(adapter('serverAddress').defaultServerAddress()).toBe('https://patrol.example.com');
});
