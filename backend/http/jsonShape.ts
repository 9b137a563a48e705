import { LIMITS, Refusal } from '@patrol/core';
import { makeWay } from '../turns';

const SLICE_BYTES = 2 * 1024 * 1024;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

interface Reading {
  at: number;
  inText: boolean;
  values: number;
  depth: number;
}

function readSlice(json: Buffer, { at, inText, values, depth }: Reading): Reading {
  for (const end = Math.min(json.length, at + SLICE_BYTES); at < end; at++) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += Number(byte === BACKSLASH);
    else if (byte === COMMA) values++;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      values++;
      if (++depth > LIMITS.jsonDepth) break;
    }
  }
  return { at, inText, values, depth };
}

/**
 * Parsing cannot be interrupted, and its time and memory go by the number of values, not of bytes.
 * So they are counted first.
 */
export async function refuseCostlyJson(json: Buffer): Promise<void> {
  let reading: Reading = { at: 0, inText: false, values: 0, depth: 0 };
  while (reading.at < json.length) {
    if (reading.at) await makeWay();
    reading = readSlice(json, reading);
    if (reading.depth > LIMITS.jsonDepth) {
      throw new Refusal('too_large', `Nest JSON at most ${LIMITS.jsonDepth} levels deep.`);
    }
    if (reading.values > LIMITS.jsonValues) {
      const { changesPerRequest, pointsPerRequest, jsonValues } = LIMITS;
      throw new Refusal(
        'too_large',
        `Send at most ${changesPerRequest} changes and ${pointsPerRequest} points a request, with ${jsonValues} JSON values in all.`,
      );
    }
  }
}
