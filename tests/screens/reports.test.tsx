import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  failNextWrite,
  getControl,
  getTab,
  launchOnboardedApp,
  openTab,
  readStoredDocument,
  relaunchApp,
  runEvent,
  services,
  tapButtons,
  typeText,
} from '../support/app-driver';
import { createReport } from '../support/fixtures';

const NOTE_LABEL = 'What is wrong? (optional)';
const readReports = () => readStoredDocument('reports');

async function openSheet(documents) {
  await launchOnboardedApp(documents);
  await tapButtons('Learn new items', 'Show answer', 'Report mistake');
}

describe('the sheet', () => {
  test('sends a note of 500 emoji', async () => {
    await openSheet();
    await typeText(NOTE_LABEL, '👷'.repeat(500));
    await tapButtons('Send');

    expect([...services.api.reports.values()]).toMatchObject([{ itemId: 'T-001', note: '👷'.repeat(500) }]);
  });

  test('blocks Send at 501 characters', async () => {
    await openSheet();
    await typeText(NOTE_LABEL, 'a'.repeat(501));

    expect(screen.getByText('501/500')).toBeOnTheScreen();
    expect(getControl('Send')).toBeDisabled();
  });

  test('asks before discarding a note', async () => {
    await openSheet();
    await typeText(NOTE_LABEL, 'Wrong reading');
    await tapButtons('Close', 'Keep writing');

    expect(screen.getByDisplayValue('Wrong reading')).toBeOnTheScreen();
  });

  test('keeps the note and sends nothing when it cannot be stored', async () => {
    await openSheet();
    await typeText(NOTE_LABEL, 'Wrong reading');
    failNextWrite();
    await tapButtons('Send');

    expect(screen.getByDisplayValue('Wrong reading')).toBeOnTheScreen();
    expect(services.api.requestCount).toBe(0);
  });

  test('lets study continue during a slow upload', async () => {
    services.api.behavior = 'delay';
    await openSheet();
    await tapButtons('Send');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    await tapButtons('Done', 'Good');
    expect(screen.getByText('2/10')).toBeOnTheScreen();
  });

  test('refuses a report while 100 are unsent', async () => {
    await openSheet({
      reports: Array.from({ length: 100 }, (_, index) => createReport({ id: `${index}`, status: 'failed' })),
    });

    expect(screen.getByText(/^100 reports are still unsent/)).toBeOnTheScreen();
    expect(getControl('Send')).toBeDisabled();
  });
});

describe('the queue', () => {
  test('fails a report at the fifth failed launch and then stops sending it', async () => {
    services.api.behavior = '500';
    await launchOnboardedApp({ reports: [createReport()] });
    for (let launchCount = 1; launchCount < 7; launchCount += 1) await relaunchApp();

    expect(await readReports()).toMatchObject([{ status: 'failed' }]);
    expect(services.api.requestCount).toBe(5);
  });

  test('ignores repeated online events', async () => {
    services.api.behavior = 'drop';
    await launchOnboardedApp({ reports: [createReport()] });
    for (let eventCount = 0; eventCount < 5; eventCount += 1) await runEvent(() => services.network.setOnline(true));

    expect(await readReports()).toMatchObject([{ status: 'queued', failedAttemptCount: 1 }]);
  });

  test('runs one flush at a time', async () => {
    services.api.behavior = 'delay';
    await launchOnboardedApp({ reports: [createReport()] });
    await runEvent(() => services.network.setOnline(false));
    await runEvent(() => services.network.setOnline(true));

    expect(services.api.requestCount).toBe(1);
  });

  test('stores a report once on the server when the first response times out', async () => {
    services.api.behavior = 'delay';
    await launchOnboardedApp({ reports: [createReport()] });
    await advanceTime(10_000);
    services.api.behavior = 'ok';
    await relaunchApp();

    expect(await readReports()).toMatchObject([{ status: 'sent', failedAttemptCount: 1 }]);
    expect(services.api.reports.size).toBe(1);
  });
});

test('the report list does not announce the status of a waiting report', async () => {
  services.api.behavior = 'drop';
  await launchOnboardedApp({ reports: [createReport()] });
  await openTab('Settings');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await tapButtons('My reports');

  expect(screen.getByText(/will try sending again/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

describe('a failed report', () => {
  beforeEach(async () => {
    await launchOnboardedApp({ reports: [createReport({ status: 'failed', failedAttemptCount: 5 })] });
    await openTab('Settings');
  });

  test('marks the Settings tab', () => {
    expect(getTab('Settings')).toHaveAccessibleName('Settings, 1 not sent');
  });

  test('is retried with the same ID and a reset count', async () => {
    await tapButtons('My reports', 'Retry');

    expect(await readReports()).toEqual([createReport({ status: 'sent' })]);
  });

  test('can be deleted', async () => {
    await tapButtons('My reports', 'Delete');

    expect(await readReports()).toEqual([]);
  });
});
