import { isAndroid, listen, world } from './state';

let probes = (): boolean => true;

function configure(options: { reachabilityShouldRun?: () => boolean }): void {
  probes = options.reachabilityShouldRun ?? probes;
}

function addEventListener(listener: (state: object) => void): () => void {
  const report = (): void => {
    const isConnected = world.device.network !== 'none';
    // Unless told not to, the library on iOS calls a Google address here.
    if (!isAndroid && isConnected && probes()) world.device.reachabilityProbes += 1;
    const isInternetReachable = isConnected && (isAndroid || probes());
    listener({ type: world.device.network, isConnected, isInternetReachable });
  };
  report();
  return listen('network', report).remove;
}

export default { configure, addEventListener };
