import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { pathOf } from '../fakes/fileSystem';
import { loadSharp } from '../fakes/pictures';
import { codedError } from '../fakes/state';
import { load, phone } from '../support/phone';
import { adapter } from './adapters';

const PATIENT = { timeout: 20_000 };
const measure = (uri: string) => loadSharp()(pathOf(uri)).metadata();
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => phone.reset());

function openCamera(onPhoto = jest.fn(async (_uri: string) => {})) {
  const { CameraSheet } = load<typeof import('@/components/camera/CameraSheet')>(
    '@/components/camera/CameraSheet',
  );
  const onClose = jest.fn();
  phone.allowEverything();
  Object.assign(phone.state.camera, { width: 2000, height: 1500 });
  render(<CameraSheet visible onClose={onClose} onPhoto={onPhoto} />);
  return { onPhoto, onClose };
}

test.each([
  [2000, 1500, 1600, 1200],
  [1500, 2000, 1200, 1600],
  [640, 480, 640, 480],
])('a photo of %i × %i becomes a JPEG of %i × %i', async (fromWidth, fromHeight, width, height) => {
  const uri = await adapter('camera').shrinkPhoto(await phone.makePicture(fromWidth, fromHeight));
  expect(await measure(uri)).toMatchObject({ format: 'jpeg', width, height });
});

test('a refused camera reads as denied', async () => {
  phone.state.answers.camera = 'denied';
  expect(await adapter('camera').readCameraAccess()).toBe('undetermined');
  expect(await adapter('camera').requestCameraAccess()).toBe('denied');
});

test('a double tap on a camera still warming up hands over one shrunk photo, then closes', async () => {
  phone.state.camera.failures.push(codedError('ERR_CAMERA_NOT_READY', 'Not ready'));
  const { onPhoto, onClose } = openCamera();
  press('Take photo');
  press('Take photo');
  await waitFor(() => expect(onClose).toHaveBeenCalled(), PATIENT);
  expect(onPhoto).toHaveBeenCalledTimes(1);
  expect(await measure(onPhoto.mock.calls[0]![0])).toMatchObject({ width: 1600, height: 1200 });
});

test('a failed capture and a failed save are shown, and the same picture can be saved again', async () => {
  phone.state.camera.failures.push(new Error('Capture failed'));
  const { onClose, onPhoto } = openCamera();
  onPhoto.mockRejectedValueOnce(new Error('Storage is full'));
  press('Take photo');
  await screen.findByText('No photo was taken', {}, PATIENT);
  await waitFor(
    () => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled(),
    PATIENT,
  );
  press('Take photo');
  await screen.findByText('Storage is full', {}, PATIENT);
  expect(onClose).not.toHaveBeenCalled();
  press('Try again');
  await waitFor(() => expect(onClose).toHaveBeenCalled(), PATIENT);
  expect(onPhoto.mock.calls[1]).toEqual(onPhoto.mock.calls[0]);
});

test('a camera that does not start says so and disables the shutter', () => {
  phone.state.camera.broken = true;
  openCamera();
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('no picture is taken until the camera has had time to find its exposure', async () => {
  jest.useFakeTimers();
  phone.state.camera.failures.push(new Error('Capture failed'));
  openCamera();
  press('Take photo');
  await act(() => jest.advanceTimersByTimeAsync(700));
  expect(phone.state.camera.failures).toHaveLength(1);
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(phone.state.camera.failures).toHaveLength(0);
  jest.useRealTimers();
});

test('the torch can be turned on', () => {
  openCamera();
  press('Turn torch on');
  expect(phone.state.camera.torch).toBe(true);
});
