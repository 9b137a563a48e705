import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Content, CustomTableLayout, TDocumentDefinitions } from 'pdfmake/interfaces';
import { ROBOTO } from './fonts';

/** A value for each line, row or column by its index. The last one holds for all that follow. */
export type TableRules = Partial<Record<keyof CustomTableLayout, (number | string)[]>>;

/** A document as data alone, since functions cannot be sent to a thread. */
export interface Manuscript {
  definition: TDocumentDefinitions;
  /** `{page}` and `{pages}` are filled in. */
  footer: Content;
  tableRules: Record<string, TableRules>;
}

// Held as text so that the same thread starts from the sources and from the one-file bundle.
// Fonts and photos are handed over as bytes, so the library has no business fetching anything.
const THREAD = `
  const { parentPort, workerData } = process.getBuiltinModule('node:worker_threads');
  const { createRequire } = process.getBuiltinModule('node:module');
  const pdfmake = createRequire(workerData.library)(workerData.library);
  const mapValues = (object, map) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));
  const byIndex = (values) => (index) => values[index] ?? values.at(-1);

  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(() => false);
  pdfmake.setFonts({ Roboto: mapValues(workerData.font, (bytes) => Buffer.from(bytes)) });

  parentPort.on('message', async ({ definition, footer, tableRules }) => {
    pdfmake.setTableLayouts(mapValues(tableRules, (rules) => mapValues(rules, byIndex)));
    definition.footer = (page, pages) =>
      JSON.parse(JSON.stringify(footer).replace('{page}', page).replace('{pages}', pages));
    parentPort.postMessage(await pdfmake.createPdf(definition).getBuffer());
  });
`;

/**
 * Runs pdfmake on a thread of its own, one document at a time. Its layout is synchronous and takes
 * seconds for a long patrol, which on the main thread would hold up alarms.
 */
export class Typesetter {
  private thread: Worker | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  /** Starts the thread if none is running. */
  private start(): Worker {
    if (this.thread) return this.thread;
    const library = createRequire(import.meta.url).resolve('pdfmake');
    const thread = new Worker(THREAD, {
      eval: true,
      execArgv: [],
      workerData: { library, font: ROBOTO },
    });
    // A failure ends the thread and rejects the document in hand; the next one gets a new thread.
    thread.once('error', () => (this.thread = null));
    return (this.thread = thread);
  }

  typeset(manuscript: Manuscript): Promise<Buffer> {
    const pdf = this.queue.then(async () => {
      const thread = this.start();
      thread.postMessage(manuscript);
      const [bytes] = (await once(thread, 'message')) as [Uint8Array];
      return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    });
    this.queue = Promise.allSettled([pdf]);
    return pdf;
  }

  async close(): Promise<void> {
    await this.queue;
    await this.thread?.terminate();
    this.thread = null;
  }
}
