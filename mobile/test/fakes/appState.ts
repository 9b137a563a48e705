import { listen, world } from './state';

export default {
  get currentState(): string {
    return world.device.appState;
  },
  addEventListener: (type: string, listener: (state: string) => void) =>
    listen(`appState ${type}`, listener),
};
