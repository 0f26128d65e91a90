import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchOnboardedApp,
  openTab,
  readStoredDocument,
  resumeApp,
  services,
  tapButtons,
} from '../support/app-driver';
import { getTimestamp, MINUTE_MS, NOW, studyItems, TODAY } from '../support/fixtures';
import { gradeCards } from '../support/study-steps';

const createExamSettings = (examDate) => ({ examDate, examDateSetAt: getTimestamp(-2) });

test('reviews become due at midnight while the app is open', async () => {
  jest.setSystemTime(getTimestamp(1, 0) - MINUTE_MS);
  await launchOnboardedApp({ progress: studyItems(['T-026'], { now: NOW }) });
  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('1 review due')).toBeOnTheScreen();
});

test('reviews become due when the app resumes on a later day', async () => {
  await launchOnboardedApp({ progress: studyItems(['T-026', 'Q-038'], { now: NOW }) });
  await resumeApp(getTimestamp(14));

  expect(screen.getByLabelText('2 reviews due')).toBeOnTheScreen();
});

test('today’s study runs the due reviews before the planned items', async () => {
  await launchOnboardedApp({ progress: studyItems(['T-031']), settings: createExamSettings('2027-03-01') });
  await tapButtons('Start today’s study');
  expect(screen.getByLabelText('幅木')).toBeOnTheScreen();

  await gradeCards('Good');
  expect(screen.getByLabelText('労働災害')).toBeOnTheScreen();
});

test('finishing the quota shows that the plan is done', async () => {
  await launchOnboardedApp({ settings: createExamSettings('2027-12-01') });
  await tapButtons('Start today’s study');
  await gradeCards('Good', 2);
  await tapButtons('Done for now');

  expect(screen.getByText('Today’s plan is done!')).toBeOnTheScreen();
});

test('a quota above 60 shows the time that the day takes', async () => {
  await launchOnboardedApp({ settings: createExamSettings('2027-01-11') });

  expect(screen.getByText(/about 80 minutes/)).toBeOnTheScreen();
});

test('exam day offers mistakes practice instead of a quota', async () => {
  await launchOnboardedApp({
    progress: studyItems(['Q-038'], { correct: false }),
    settings: createExamSettings(TODAY),
  });

  expect(screen.getByText('Practise my mistakes (1)')).toBeOnTheScreen();
  expect(screen.queryByText('new today')).toBeNull();
});

test('an elapsed exam date can be cleared', async () => {
  await launchOnboardedApp({ settings: createExamSettings('2027-01-07') });
  await tapButtons('Clear date');

  expect(await readStoredDocument('settings')).toMatchObject({ examDate: null, examDateSetAt: null });
});

test('a dialog date picker sets the exam date', async () => {
  services.datePicker = { presentation: 'dialog', openDialog: async () => new Date('2027-01-20T00:30:00+09:00') };
  await launchOnboardedApp();
  await tapButtons('Set exam date', 'Change date', 'Save date');

  expect(screen.getByText('12 days to the exam')).toBeOnTheScreen();
});

test('with nothing due, Review offers the items that fall after the exam', async () => {
  const progress = studyItems(['T-026', 'T-026', 'T-026'], { now: getTimestamp(-3) });
  await launchOnboardedApp({ progress, settings: createExamSettings('2027-01-12') });
  await openTab('Review');
  await tapButtons('Review before the exam (1)');

  expect(screen.getByText('ashiba')).toBeOnTheScreen();
});
