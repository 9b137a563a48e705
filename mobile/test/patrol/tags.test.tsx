import { execFileSync } from 'node:child_process';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { projectRoot } from '../../../testkit/server/child';
import { startServerProcess, type ServerProcess } from '../../../testkit/server/serverProcess';
import { eventually, killApp, startApp } from '../support/app';
import { phone } from '../support/phone';

let server: ServerProcess;
beforeAll(async () => void (server = await startServerProcess()));
afterEach(killApp);
afterAll(() => server.stop());

const see = (text: string | RegExp) => eventually(() => screen.getAllByText(text));

async function press(name: string | RegExp) {
  fireEvent.press(await eventually(() => screen.getByRole('button', { name, disabled: false })));
}

const hold = (code: string) => act(async () => phone.state.camera.showCode?.(code));

/** The PDF reader is a module that Jest cannot load, so it gets a process of its own. */
const readSheet = (input: Uint8Array): string =>
  execFileSync(process.execPath, ['--import', 'tsx', 'testkit/readSheet.ts'], {
    input,
    cwd: projectRoot(),
    encoding: 'utf8',
  });

async function openTaggedRun() {
  const { api } = server;
  const officer = await api.addUser();
  const { property, checkpoints } = await api.addSite({ checkpoints: 2 });
  await api.post(`/checkpoints/${checkpoints[0]!.id}/tag`, {});
  await api.assignPatrol(property, officer);
  const own = await api.as(officer);
  await own.startShift();
  await startApp(server.url, officer, { rendered: true });
  await press(/^Test Warehouse/);
  return { own, sheet: (await api.send(`/properties/${property.id}/tags`)).bytes };
}

test('a tag is scanned once by torchlight, offline, after a wrong code', async () => {
  const { own, sheet } = await openTaggedRun();
  const code = readSheet(sheet);
  await see('Scan tag');
  phone.setNetwork('none');
  await press('Scan tag');
  await press('Turn torch on');
  await eventually(() => expect(phone.state.camera.torch).toBe(true));

  await hold('https://example.com');
  await see('This is not a patrol tag.');
  await hold(code);
  await hold(code);
  await see('1 of 2 checked in');
  await eventually(() => expect(screen.queryByTestId('camera')).toBeNull());
  expect(phone.state.camera.torch).toBe(false);

  await act(async () => phone.setNetwork('wifi'));
  await eventually(async () =>
    expect(await own.all('scan')).toMatchObject([{ counted: true, proof: 'tag' }]),
  );
});

test('a refused camera leads to the settings', async () => {
  await openTaggedRun();
  phone.state.cameraAccess = 'denied';
  await press('Scan tag');
  await see('The camera is not allowed. Allow it in settings to scan tags.');
  expect(screen.queryByTestId('camera')).toBeNull();
});
