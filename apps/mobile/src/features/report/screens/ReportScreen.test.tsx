import { screen } from '@testing-library/react-native';

import { storeCacheRecord } from '../../../stores/lookups';
import { apiMock, listPostedBodies } from '../../../testing/apiMock';
import { buildWordEntry, PROFILE_ID, PROFILE_SCOPE } from '../../../testing/factories';
import { buildCacheRecord, readCacheRecords } from '../../../testing/lookups';
import { renderScreen } from '../../../testing/renderScreen';
import { ReportScreen } from './ReportScreen';

const EXPLANATION_SUBJECT = { contentType: 'explanation', entry: buildWordEntry() };

async function sendReport(params) {
  apiMock.onPost('/reports').reply(201);
  const { user } = renderScreen(<ReportScreen />, { params });
  await user.press(screen.getByRole('radio', { name: 'Incorrect' }));
  await user.paste(screen.getByLabelText('Comment (optional)'), 'Wrong sense');
  await user.press(screen.getByRole('button', { name: 'Send report' }));
}

test.each([
  EXPLANATION_SUBJECT,
  { contentType: 'image', imageId: 'image-1' },
  { contentType: 'tutorMessage', messageId: 'message-1' },
])('reports the content type $contentType', async (subject) => {
  await sendReport(subject);

  expect(await screen.findByText('Thank you. Your report was sent.')).toBeVisible();
  expect(listPostedBodies('/reports')).toEqual([
    { ...subject, profileId: PROFILE_ID, reason: 'incorrect', comment: 'Wrong sense' },
  ]);
});

test("removes a reported explanation from the phone's cache", async () => {
  await storeCacheRecord(PROFILE_SCOPE, buildCacheRecord());

  await sendReport(EXPLANATION_SUBJECT);

  await screen.findByText('Thank you. Your report was sent.');
  expect(await readCacheRecords()).toEqual([]);
});

test('asks for a reason', async () => {
  const { user } = renderScreen(<ReportScreen />, { params: EXPLANATION_SUBJECT });

  await user.press(screen.getByRole('button', { name: 'Send report' }));

  expect(screen.getByText('Choose a reason.')).toBeVisible();
  expect(listPostedBodies('/reports')).toEqual([]);
});

test('keeps the comment when the device is offline', async () => {
  apiMock.onPost('/reports').networkErrorOnce();

  await sendReport(EXPLANATION_SUBJECT);

  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Wrong sense');
});
