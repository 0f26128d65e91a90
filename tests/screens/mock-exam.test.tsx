import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createScoredSession } from '../../dev/sample-progress';
import {
  advanceTime,
  failNextWrite,
  getControl,
  launchOnboardedApp,
  openTab,
  relaunchApp,
  resumeApp,
  services,
  tapButtons,
  tapRole,
} from '../support/app-driver';
import { getTimestamp, MINUTE_MS, TODAY } from '../support/fixtures';
import {
  answerMockQuestions,
  getChoiceText,
  getLabels,
  readLatestSession,
  startMockExam,
} from '../support/study-steps';

describe('a running mock', () => {
  let session;
  const getTimeAtMinute = (minute) => session.startedAt + minute * MINUTE_MS;

  beforeEach(async () => {
    await launchOnboardedApp({ settings: { reminderOn: true } });
    session = await startMockExam();
  });

  test('reopens after termination with the same choice order, answers, flags and deadline', async () => {
    await tapRole('switch', 'Flag this question');
    await answerMockQuestions(session.questionIds.slice(0, 12));
    await tapRole('switch', 'Flag this question');
    const expectedChoices = getLabels('choice');

    await relaunchApp(getTimeAtMinute(20));
    await tapButtons('Mock exam running');

    expect(getLabels('choice')).toEqual(expectedChoices);
    expect(screen.getByText('40:00')).toBeOnTheScreen();
    await tapButtons('All questions');
    expect(screen.getByText('12 answered')).toBeOnTheScreen();
    expect(screen.getByText('2 flagged')).toBeOnTheScreen();
  });

  test('re-renders only the timer on a tick', async () => {
    const listHostElements = (root) => root.findAll(({ type }) => typeof type === 'string');
    const previousProps = new Set(listHostElements(screen.root).map(({ props }) => props));
    const countRenderedElements = (root) =>
      listHostElements(root).filter(({ props }) => !previousProps.has(props)).length;

    await advanceTime(1250);

    expect(screen.getByText('59:59')).toBeOnTheScreen();
    expect(countRenderedElements(screen.root)).toBe(countRenderedElements(screen.getByRole('timer')));
  });

  test('counts time in the background', async () => {
    await resumeApp(getTimeAtMinute(25));
    await advanceTime(250);

    expect(screen.getByText('35:00')).toBeOnTheScreen();
  });

  test('gains no time when the clock moves back in the background', async () => {
    await advanceTime(10_000);
    await resumeApp(getTimeAtMinute(-120));
    await advanceTime(5000);

    expect(screen.getByText('59:45')).toBeOnTheScreen();
  });

  test('gains no time when the clock moves back in the foreground', async () => {
    await advanceTime(20_000);
    jest.setSystemTime(getTimeAtMinute(-120));
    await advanceTime(1000);
    await relaunchApp();

    expect(screen.getByText(/^59:(39|40)$/)).toBeOnTheScreen();
  });

  test('warns in the last 5 minutes', async () => {
    await resumeApp(getTimeAtMinute(55));
    await advanceTime(250);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Only 05:00 left');
  });

  test('announces the last 5 minutes once', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await resumeApp(getTimeAtMinute(55));
    await advanceTime(250);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });

  test('does not repeat the 5-minute announcement when a sheet opens', async () => {
    await resumeApp(getTimeAtMinute(55));
    await advanceTime(250);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await tapButtons('All questions');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('shows the current time on the start screen after leaving', async () => {
    await resumeApp(getTimeAtMinute(25));
    await tapButtons('Close', 'Leave for now');

    expect(screen.getByRole('timer')).toHaveAccessibleName(/35:00/);
  });

  test('shows the result when time runs out during the confirmation', async () => {
    await tapButtons('Submit');
    jest.setSystemTime(getTimeAtMinute(60));
    await advanceTime(2000);

    expect(screen.getByText(/time ran out/)).toBeOnTheScreen();
  });

  test('expires while another screen is open', async () => {
    await tapButtons('Close', 'Leave for now');
    await openTab('Glossary');
    jest.setSystemTime(getTimeAtMinute(60));
    await advanceTime(2000);

    expect(await readLatestSession()).toMatchObject({ state: 'expired' });
  });

  test('says on Close that the timer continues', async () => {
    await tapButtons('Close');

    expect(screen.getByText(/^The timer keeps running\./)).toBeOnTheScreen();
  });

  test('resumes from the start screen at the first unanswered question', async () => {
    await answerMockQuestions(session.questionIds.slice(0, 2));
    await tapButtons('Close', 'Leave for now', 'Resume');

    expect(screen.getByText('Question 3/30')).toBeOnTheScreen();
  });

  test('gives no feedback on an answer', async () => {
    const expectedChoices = getLabels('choice');
    await tapRole('radio', getChoiceText(session.questionIds[0], false));

    expect(getLabels('choice')).toEqual(expectedChoices);
    expect(screen.queryByTestId('feedback')).toBeNull();
  });

  test('lets an earlier answer be changed', async () => {
    const rightChoice = getChoiceText(session.questionIds[0], true);
    await answerMockQuestions(session.questionIds.slice(0, 1), false);
    await tapButtons('Previous');
    await tapRole('radio', rightChoice);

    expect(getControl(rightChoice, 'radio')).toBeChecked();
  });

  test('shows an answer that was not stored as unselected, with an error', async () => {
    failNextWrite();
    await tapRole('radio', getChoiceText(session.questionIds[0], true));

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  test('jumps to a question from the navigator', async () => {
    await tapButtons('All questions', '17');

    expect(screen.getByText('Question 17/30')).toBeOnTheScreen();
  });

  test('names the unanswered count before submitting', async () => {
    await answerMockQuestions(session.questionIds.slice(0, 1));
    await tapButtons('Submit');

    expect(screen.getByText(/^29 questions have no answer/)).toBeOnTheScreen();
  });

  test('cancels today’s reminder at the first answer, not at the start', async () => {
    expect(services.reminders.scheduled.has(TODAY)).toBe(true);
    await answerMockQuestions(session.questionIds.slice(0, 1));
    expect(services.reminders.scheduled.has(TODAY)).toBe(false);
  });
});

describe('a past result', () => {
  beforeEach(async () => {
    await launchOnboardedApp({ mockSessions: [createScoredSession(28, getTimestamp(-1))] });
    await openTab('Mock exam');
    await tapButtons('28/30');
  });

  test('opens a chapter from its bar', async () => {
    await tapButtons('Scaffolding');

    expect(screen.getByText('Chapter 3')).toBeOnTheScreen();
  });

  test.each([
    ['Wrong', ['Question 29/30', 'Question 30/30']],
    ['Flagged', ['Question 1/30', 'Question 11/30']],
  ])('the %s filter starts with %j', async (filter, expectedTitles) => {
    await tapButtons('Review answers');
    await tapRole('radio', filter);

    for (const title of expectedTitles) expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText('Question 2/30')).toBeNull();
  });

  test('practises the missed questions', async () => {
    await tapButtons('Practise the 2 I missed');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });
});
