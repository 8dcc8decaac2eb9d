import {
  getButton,
  goOffline,
  longPress,
  tapButton,
  tapDialogButton,
  tapTab,
} from '../support/actions';
import { attachFiles, NOTES, PHOTO, VIDEO } from '../support/attachments';
import { denyCapture } from '../support/calls';
import { openConversation, sendFromComposer } from '../support/chat';
import {
  captureDialog,
  captureMovingScreen,
  captureQueryStates,
  captureScreen,
  captureSheet,
  captureWithText,
  expect,
  restartWithoutCache,
  test,
} from './support';

test('sending attachments', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^(Online )?Maya/);
  await tapButton(page, 'Add attachment');
  await captureSheet(page, 'attachments-sheet');
  await attachFiles(page, 'Files', [PHOTO, NOTES, VIDEO]);
  await captureScreen(page, 'attachments-draft');
  await goOffline(page);
  await sendFromComposer(page, 'For the trip');
  await captureScreen(page, 'attachments-pending');
});

test('denied camera permission', async ({ signInAs }) => {
  const page = await signInAs();
  await page.evaluate(() => localStorage.setItem('cameraPermissionAnswer', 'refuse'));
  await openConversation(page, /^(Online )?Maya/);
  await tapButton(page, 'Add attachment');
  await tapDialogButton(page, 'Camera');
  await captureDialog(page, 'camera-permission-dialog');
});

test('photos', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^(Online )?Maya/);
  await captureScreen(page, 'attachments-grid');
  await longPress(page.getByRole('img', { name: 'shore.jpg' }).last(), page.getByRole('dialog'));
  await captureSheet(page, 'attachments-menu');
  await page.getByRole('img', { name: 'shore.jpg' }).last().tap();
  await expect(page.locator('[galeria-popup] img')).toBeVisible();
  await captureScreen(page, 'photo-viewer');
});

test('voice messages', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^(Online )?Noor/);
  await tapButton(page, 'Play voice message');
  await expect(page.getByText(/^0:0[4-9]$/)).toBeVisible();
  await captureMovingScreen(page, 'voice-playing');
  await tapButton(page, 'Record a voice message');
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await captureMovingScreen(page, 'voice-recording');
  await tapButton(page, 'Discard recording');
  await denyCapture(page, 'getUserMedia');
  await tapButton(page, 'Record a voice message');
  await captureDialog(page, 'voice-permission-dialog');
});

test('shared media', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^(Online )?Maya/);
  const path = `${page.url().replace('conversations', 'scopes')}/media`;
  await page.goto(path);
  await expect(getButton(page, 'Play ridge.mp4')).toBeVisible();
  await captureScreen(page, 'shared-media');
  await tapButton(page, 'Play ridge.mp4');
  await captureScreen(page, 'video-player');
  await tapButton(page, 'Close');
  await page.route(/signed-attachment/, (route) => route.abort());
  await page.reload();
  // In a browser, expo-video leaves the rejection of a failed `play()` unhandled.
  await page.evaluate(() =>
    addEventListener('unhandledrejection', (event) => {
      if (event.reason.name === 'NotSupportedError') event.preventDefault();
    }),
  );
  await tapButton(page, 'Play ridge.mp4');
  await captureWithText(page, "This can't be played", 'video-player-error');
  await tapButton(page, 'Close');
  await tapTab(page, 'Files');
  await captureScreen(page, 'shared-files');
  await tapTab(page, 'Voice');
  await captureScreen(page, 'shared-empty');
  await captureQueryStates(page, 'shared-media', /v1\/scopes\/\w+\/attachments/, () =>
    restartWithoutCache(page, path),
  );
});
