import { screen } from '@testing-library/react-native';

import {
  launchOnboardedApp,
  readStoredDocument,
  runEvent,
  services,
  tapButtons,
  tapRole,
  typeText,
} from '../support/app-driver';

beforeEach(async () => {
  services.network.setOnline(false);
  await launchOnboardedApp();
  await tapButtons('Scaffolding', 'Quiz', 'Report mistake');
  await tapRole('radio', 'Typo');
  await typeText('What is wrong? (optional)', 'Sai chính tả');
  await tapButtons('Send');
});

test('an offline report is queued without a request', async () => {
  expect(screen.getByText('Will send when online.')).toBeOnTheScreen();
  expect(await readStoredDocument('reports')).toMatchObject([{ status: 'queued', failedAttemptCount: 0 }]);
  expect(services.api.requestCount).toBe(0);
});

test('reconnecting sends the report to the server', async () => {
  await runEvent(() => services.network.setOnline(true));

  const [{ id, status, createdAt }] = await readStoredDocument('reports');
  expect(status).toBe('sent');
  expect(services.api.reports.get(id)).toMatchObject({
    itemId: 'Q-038',
    category: 'typo',
    note: 'Sai chính tả',
    lang: 'en',
    createdAt: new Date(createdAt).toISOString(),
  });
});
