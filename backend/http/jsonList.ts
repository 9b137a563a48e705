import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { makeWay } from '../turns';

export const JSON_TYPE = 'application/json; charset=utf-8';

async function* asText(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  let before = '[';
  for await (const page of pages) {
    if (page.length) {
      yield before + JSON.stringify(page).slice(1, -1);
      before = ',';
    }
    await makeWay();
  }
  yield before === '[' ? '[]' : ']';
}

/** Sends a list of any length as one JSON array. A page is read only when the caller is ready for it. */
export const sendList = (reply: FastifyReply, pages: AsyncIterable<object[]>): FastifyReply =>
  reply.type(JSON_TYPE).send(Readable.from(asText(pages), { objectMode: false }));
