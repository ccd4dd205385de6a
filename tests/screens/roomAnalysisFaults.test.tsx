import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';

import { pressButton, setAppState } from '../support/interactions';
import {
  ANALYSIS_RESULT_TITLE,
  getPhoto,
  PHOTO_QUEUED_MESSAGE,
  renderCamera,
  submitPhoto,
} from '../support/roomSteps';
import {
  createHttpError,
  createTestServices,
  interceptRequests,
  sendRequest,
} from '../support/testServices';

function rejectWithStatus(status, code) {
  return (config) => Promise.reject(createHttpError(config, status, code));
}

function resolveWithBody(status, data) {
  return (config) => ({ status, headers: {}, config, data });
}

describe('faults', () => {
  it.each([
    ['a severity outside 1 to 5', resolveWithBody(200, { severity: 7, summary: '', steps: [] })],
    ['a 500', rejectWithStatus(500)],
    ['the 504 that follows a killed worker', rejectWithStatus(504, 'analysis_timeout')],
    ['an attempt that stays pending', resolveWithBody(202, { status: 'pending' })],
  ])('%s sets analysisStatus to failed, and a retry succeeds', async (_fault, handleRequest) => {
    const app = await renderCamera();
    interceptRequests(app.services, '/analyse', handleRequest);
    await submitPhoto();
    await screen.findByText('The analysis didn’t finish');
    expect(getPhoto(app).analysisStatus).toBe('failed');

    app.services.handleRequest = sendRequest;
    await pressButton('Try again');

    expect(await screen.findByText(ANALYSIS_RESULT_TITLE)).toBeOnTheScreen();
  });

  it('treats a connection timeout as offline', async () => {
    const app = await renderCamera();
    interceptRequests(app.services, '/analyse', (config) => {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    });

    await submitPhoto();

    expect(await screen.findByText(PHOTO_QUEUED_MESSAGE)).toBeOnTheScreen();
  });

  it('retries a failed upload without user action', async () => {
    const app = await renderCamera();
    const handleUpload = jest.fn(rejectWithStatus(503));
    interceptRequests(app.services, '/media', handleUpload);
    await submitPhoto();
    await screen.findByText(PHOTO_QUEUED_MESSAGE);

    handleUpload.mockImplementation(sendRequest);

    expect(await screen.findByText(ANALYSIS_RESULT_TITLE)).toBeOnTheScreen();
  });

  it('analyses a queued_offline photo after a restart', async () => {
    const app = await renderCamera({ isOnline: false });
    await submitPhoto();
    await screen.findByText(PHOTO_QUEUED_MESSAGE);

    const restartedApp = await app.restart('/rooms');
    await screen.findByText('Waiting for a connection');
    await restartedApp.setOnline(true);

    expect(await screen.findByText('4 · Heavy')).toBeOnTheScreen();
  });

  it('keeps the photo for another try when the disk is full', async () => {
    const app = await renderCamera();
    jest.spyOn(app.services.photoFiles, 'savePhoto').mockRejectedValueOnce(new Error('ENOSPC'));
    await submitPhoto();
    await screen.findByText(/Free some space on your phone/);

    await pressButton('Yes, analyse it');

    expect(await screen.findByText(ANALYSIS_RESULT_TITLE)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  function createDeniedServices() {
    const services = createTestServices();
    services.camera.hasPermission = async () => false;
    services.camera.requestPermission = async () => false;
    return services;
  }

  beforeEach(() => jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue());

  it('offers the system settings when camera access is denied', async () => {
    await renderCamera({ services: createDeniedServices() });

    await screen.findByText('Camera access is off');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the camera on return from granting access', async () => {
    const app = await renderCamera({ services: createDeniedServices() });
    await screen.findByText('Camera access is off');

    await setAppState('background');
    app.services.camera.hasPermission = async () => true;
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('offers the system settings when gallery access is denied', async () => {
    const app = await renderCamera();
    app.services.photoPicker.requestPermission = async () => false;

    await pressButton('Choose from gallery');
    await screen.findByText('Photo access is off');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
