import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

const ROUND_TRIP_MS = 300;
const BYTES_PER_MS = 400_000 / 8 / 1000;
const SEGMENT_BYTES = 1400;

/** One direction of the link. Connections take turns a segment at a time, as TCP flows share a link. */
function lane(): (from: Socket, to: Socket) => void {
  const backlogs = new Map<Socket, (Buffer | null)[]>();
  let freeAt = 0;
  setInterval(() => {
    while (backlogs.size && freeAt <= performance.now()) {
      const [to, backlog] = [...backlogs][0]!;
      const segment = backlog.shift();
      backlogs.delete(to);
      if (backlog.length) backlogs.set(to, backlog);
      freeAt += (segment?.length ?? 0) / BYTES_PER_MS;
      const delay = freeAt + ROUND_TRIP_MS / 2 - performance.now();
      arrivals.push({ at: performance.now() + delay, to, segment });
    }
    while (arrivals[0] && arrivals[0].at <= performance.now()) {
      const { to, segment } = arrivals.shift()!;
      if (segment) to.write(segment);
      else to.end();
    }
  }, 1);
  const arrivals: { at: number; to: Socket; segment?: Buffer | null }[] = [];

  return (from, to) => {
    const queue = (segment: Buffer | null): void => {
      if (!backlogs.size) freeAt = Math.max(freeAt, performance.now());
      backlogs.set(to, [...(backlogs.get(to) ?? []), segment]);
    };
    from.on('error', () => to.destroy()).on('end', () => queue(null));
    from.on('data', (chunk: Buffer) => {
      for (let at = 0; at < chunk.length; at += SEGMENT_BYTES) {
        queue(chunk.subarray(at, at + SEGMENT_BYTES));
      }
    });
  };
}

/** A loopback proxy with a 300 ms round trip and 400 kbit/s each way. Connecting costs a round trip. */
export async function serveWeakLink(target: string): Promise<string> {
  const [up, down] = [lane(), lane()];
  const options = { noDelay: true, allowHalfOpen: true };
  const proxy = net.createServer(options, (phone) => {
    setTimeout(() => {
      const server = net.connect({ host: '127.0.0.1', port: +new URL(target).port, ...options });
      up(phone, server);
      down(server, phone);
    }, ROUND_TRIP_MS);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}
