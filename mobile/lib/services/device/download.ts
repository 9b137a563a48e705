import axios from 'axios';
import { strFromU8 } from 'fflate';

const TIMEOUT_MS = 60_000;

function serverMessage(body: Uint8Array): string | null {
  try {
    const { message } = JSON.parse(strFromU8(body)) as { message?: unknown };
    return typeof message === 'string' ? message : null;
  } catch {
    // A proxy's error page is not JSON; the caller then names the status.
    return null;
  }
}

/** Fetches a file that needs the session's token. Every failure has a message fit to show. */
export async function downloadBytes(
  url: string,
  token: string,
  mimeType: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const reply = await axios
    .get<ArrayBuffer>(url, {
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
      validateStatus: null,
    })
    .catch((cause: unknown) => {
      throw new Error('The server cannot be reached. Check the connection and try again.', {
        cause,
      });
    });
  const bytes = new Uint8Array(reply.data);
  if (reply.status !== 200) {
    throw new Error(
      serverMessage(bytes) ?? `The server answered ${reply.status}. Try again later.`,
    );
  }
  if (!String(reply.headers['content-type']).startsWith(mimeType)) {
    throw new Error(
      'Something other than the server answered. If this Wi-Fi has a sign-in page, open it first.',
    );
  }
  return bytes;
}
