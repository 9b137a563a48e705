import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import type { Content } from 'pdfmake/interfaces';
import { pdfText } from '../../testkit/pdfText';
import { Typesetter } from '../features/pdf/typesetter';

test('a document that names a local file fails, and the next one still prints', async () => {
  const typesetter = new Typesetter();
  onTestFinished(() => typesetter.close());
  const typeset = (content: Content) =>
    typesetter.typeset({ definition: { content }, footer: '', tableRules: {} });

  const [refused, next] = [typeset({ image: fileURLToPath(import.meta.url) }), typeset('Next')];
  await expect(refused).rejects.toThrow('Access to local file denied');
  expect(await pdfText(await next)).toBe('Next');
});
