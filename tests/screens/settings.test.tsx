import { screen } from '@testing-library/react-native';

import { SOURCES } from '@/content/sources';

import { createSampleDocuments } from '../../dev/sample-progress';
import { launchOnboardedApp, openTab, readStoredDocument, services, tapButtons, tapRole } from '../support/app-driver';
import { createReport, NOW, studyItems, TODAY } from '../support/fixtures';

async function openSettings(documents) {
  await launchOnboardedApp(documents);
  await openTab('Settings');
}

test('a language applies at once', async () => {
  await openSettings();
  await tapButtons('Language');
  await tapRole('radio', 'Tiếng Việt');
  await openTab('Trang chủ');

  expect(screen.getByText('Hôm nay')).toBeOnTheScreen();
});

test('the share message contains the store page', async () => {
  const shareMessage = jest.spyOn(services, 'shareMessage');
  await openSettings();
  await tapButtons('Share with a friend');

  expect(shareMessage).toHaveBeenCalledWith(
    expect.stringContaining('https://play.google.com/store/apps/details?id=app.ashiba.study'),
  );
});

test('a failing video is silent', async () => {
  const showRewardVideo = jest.spyOn(services, 'showRewardVideo').mockRejectedValue(new Error('No browser'));
  await openSettings();
  await tapButtons('Watch a video');

  expect(showRewardVideo).toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the video row is absent when no video is configured', async () => {
  services.showRewardVideo = undefined;
  await openSettings();

  expect(screen.queryByText(/Watch a video/)).toBeNull();
});

test('the sources page lists every source', async () => {
  await openSettings();
  await tapButtons('Disclaimer and sources');

  expect(SOURCES.filter(({ titles }) => screen.queryAllByText(titles.en).length === 0)).toEqual([]);
});

describe('reset', () => {
  const sample = createSampleDocuments('mid-course', 'en', NOW);
  const documents = {
    ...sample,
    settings: { ...sample.settings, reminderOn: true },
    progress: studyItems(['Q-038'], { progress: sample.progress, now: NOW }),
    reports: [createReport({ status: 'failed' })],
  };

  beforeEach(async () => {
    await openSettings(documents);
    await tapButtons('Reset progress');
  });

  test('wipes review states, attempts, study days and mock sessions', async () => {
    await tapButtons('Delete my progress');

    expect(await readStoredDocument('progress')).toEqual({ reviewStates: {}, attempts: [], studyDays: {} });
    expect(await readStoredDocument('mockSessions')).toEqual([]);
  });

  test('keeps settings and reports', async () => {
    await tapButtons('Delete my progress');

    expect(await readStoredDocument('settings')).toEqual(documents.settings);
    expect(await readStoredDocument('reports')).toEqual(documents.reports);
  });

  test('restores today’s reminder', async () => {
    await tapButtons('Delete my progress');

    expect(services.reminders.scheduled.has(TODAY)).toBe(true);
  });

  test('changes nothing when cancelled', async () => {
    await tapButtons('Cancel');

    expect(await readStoredDocument('progress')).toEqual(documents.progress);
  });
});
