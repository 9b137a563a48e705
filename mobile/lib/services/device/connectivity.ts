import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

// By default iOS probes a Google address, which says nothing about the company's own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hint to sync, on gaining a network or moving to another. It proves no route to the server. */
export function onReconnect(handler: () => void): () => void {
  let previous: NetInfoState | null = null;
  return NetInfo.addEventListener((state) => {
    const changed = previous !== null && (!previous.isConnected || previous.type !== state.type);
    previous = state;
    if (changed && state.isConnected) handler();
  });
}
