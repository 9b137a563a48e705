import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { pathOf } from '../fakes/fileSystem';
import { type HttpStub, startHttpStub } from '../../../testkit/server/httpStub';
import { phone } from '../support/phone';
import { adapter } from './adapters';

let server: HttpStub;

beforeEach(async () => {
  phone.reset();
  server = await startHttpStub();
});
afterEach(() => server.close());

async function keepPhoto(id: string) {
  const uri = await phone.makePicture(40, 30);
  const bytes = readFileSync(pathOf(uri));
  await adapter('photoFiles').photoFiles.keep(id, uri);
  return bytes;
}

function upload(signal = new AbortController().signal) {
  const request = { id: 'a', url: server.url, token: 'token', fields: { reportId: 'r' }, signal };
  return adapter('photoFiles').photoFiles.upload(request);
}

describe('photos', () => {
  test('a kept photo outlives a kill and a purged cache, and its copy outlives it', async () => {
    const bytes = await keepPhoto('a');
    phone.kill();
    phone.purgeCache();
    const { photoFiles } = adapter('photoFiles');
    await photoFiles.copy('a', 'b');
    await photoFiles.remove('a');
    await photoFiles.remove('a');
    expect(await photoFiles.uri('a')).toBeNull();
    expect(readFileSync(pathOf((await photoFiles.uri('b'))!))).toEqual(bytes);
  });

  test('an upload sends the token, the fields, then the file, and resolves on any status', async () => {
    const bytes = await keepPhoto('a');
    server.reply = { status: 413, type: 'application/json', body: '{}' };
    expect(await upload()).toEqual({ status: 413, body: '{}' });
    const { headers, body } = server.requests[0]!;
    expect(headers.authorization).toBe('Bearer token');
    expect(body.toString('latin1')).toMatch(
      /name="reportId"\r\n\r\nr\r\n.*name="file"; filename="a.jpg"\r\nContent-Type: image\/jpeg/s,
    );
    expect(body.includes(bytes)).toBe(true);
  });

  test('an upload rejects when aborted or offline, and the photo stays', async () => {
    await keepPhoto('a');
    const abort = new AbortController();
    void server.nextRequest().then(() => abort.abort());
    await expect(upload(abort.signal)).rejects.toThrow('aborted');
    phone.setNetwork('none');
    await expect(upload()).rejects.toThrow('Network');
    expect(await adapter('photoFiles').photoFiles.uri('a')).not.toBeNull();
  });
});

describe('downloads', () => {
  const share = (fileName = 'report.pdf') =>
    adapter('files').shareDownload({
      url: server.url,
      token: 'token',
      fileName,
      mimeType: 'application/pdf',
    });
  const image = () => adapter('files').remoteImageUri({ id: 'a', url: server.url, token: 'token' });

  test('a PDF is fetched with the token and shared under a name that is no path', async () => {
    server.reply = { status: 200, type: 'application/pdf', body: '%PDF' };
    await share('../Склад 3/4.pdf');
    const path = pathOf(phone.state.shared[0]!.uri);
    expect(server.requests[0]!.headers.authorization).toBe('Bearer token');
    expect(basename(path)).toBe('--Склад-3-4.pdf');
    expect(readFileSync(path, 'utf8')).toBe('%PDF');
  });

  test.each([
    [403, 'application/json', '{"message":"Not your report"}', 'Not your report'],
    [502, 'text/html', '<h1>Bad gateway</h1>', 'answered 502'],
    [200, 'text/html', '<h1>Guest Wi-Fi</h1>', 'sign-in page'],
  ])('a %i in %s shares nothing and says why', async (status, type, body, message) => {
    server.reply = { status, type, body };
    await expect(share()).rejects.toThrow(message);
    expect(phone.state.shared).toEqual([]);
  });

  test('a remote photo is fetched once, shows offline, and is gone after sign-out', async () => {
    server.reply = { status: 200, type: 'image/jpeg', body: 'jpeg' };
    const uri = await image();
    phone.setNetwork('none');
    expect(await image()).toBe(uri);
    await adapter('files').forgetRemoteImages();
    expect(existsSync(pathOf(uri))).toBe(false);
    await expect(image()).rejects.toThrow('cannot be reached');
  });

  test('a download that ends after sign-out is not kept', async () => {
    server.reply = { status: 200, type: 'image/jpeg', body: 'jpeg' };
    const pending = image();
    await adapter('files').forgetRemoteImages();
    await expect(pending).rejects.toThrow('Signed out');
  });
});
