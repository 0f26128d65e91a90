import { screen } from '@testing-library/react-native';

import {
  failNextWrite,
  getControl,
  launchOnboardedApp,
  openTab,
  readStoredDocument,
  relaunchApp,
  services,
  tapButtons,
  tapElement,
} from '../support/app-driver';
import { getItem, NOW, TODAY } from '../support/fixtures';
import { getListedTerms, gradeCards, readReviewState } from '../support/study-steps';

async function openFlashcards(documents) {
  await launchOnboardedApp(documents);
  await tapButtons('Scaffolding', 'Flashcards');
}

test('the next card mounts on its front, without its meaning', async () => {
  await openFlashcards();
  await gradeCards('Good');

  expect(screen.getByText('wakugumi ashiba')).toBeOnTheScreen();
  expect(screen.queryByText('Frame scaffold', { includeHiddenElements: true })).toBeNull();
});

test('flipping a card does not mark it learned', async () => {
  await openFlashcards();
  await tapButtons('Show answer');

  expect(await readReviewState('T-026')).toBeUndefined();
});

test('grades survive termination in the middle of a round', async () => {
  await openFlashcards();
  await gradeCards('Good', 4);
  await relaunchApp();

  expect(getControl('Scaffolding')).toHaveAccessibleName(/4\/13 terms/);
});

test('the summary lists the cards graded Again', async () => {
  await openFlashcards();
  await gradeCards('Again');
  await gradeCards('Hard', 9);

  expect(screen.getByLabelText('9/10 correct')).toBeOnTheScreen();
  expect(getListedTerms()).toEqual(['足場']);
});

test('a failed write shows an error and keeps the card', async () => {
  await openFlashcards();
  failNextWrite();
  await gradeCards('Good');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('1/10')).toBeOnTheScreen();
});

test('a grade repeated after a failed write counts once', async () => {
  await openFlashcards();
  failNextWrite();
  await tapButtons('Show answer', 'Good', 'Good');

  expect((await readStoredDocument('progress')).studyDays).toEqual({ [TODAY]: 1 });
});

test('a missing translation shows English with the EN tag', async () => {
  const meanings = jest.replaceProperty(getItem('T-026'), 'meanings', { en: 'Scaffold' });
  await launchOnboardedApp({ settings: { lang: 'vi' } });
  await tapButtons('Giàn giáo', 'Thẻ từ', 'Xem đáp án');
  meanings.restore();

  expect(screen.getByText('Scaffold')).toBeOnTheScreen();
  expect(screen.getByText('EN')).toBeOnTheScreen();
});

describe('double tap', () => {
  test('the second tap after a flip does not grade', async () => {
    await openFlashcards();
    await tapButtons('Show answer');
    await tapElement(getControl('Good'), 80);

    expect(await readReviewState('T-026')).toBeUndefined();
  });

  test('the second tap after a grade does not flip the next card', async () => {
    await openFlashcards();
    await gradeCards('Good');
    await tapElement(getControl('Show answer'), 80);

    expect(screen.queryByText('Frame scaffold')).toBeNull();
  });

  test('an ignored tap does not extend the timeout', async () => {
    await openFlashcards();
    await gradeCards('Good');
    await tapElement(getControl('Show answer'), 250);
    await tapElement(getControl('Show answer'), 250);

    expect(screen.getByText('Frame scaffold')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await openFlashcards({ settings: { reminderOn: true, examDate: '2027-02-01', examDateSetAt: NOW } });
    await gradeCards('Good');
    await tapButtons('Undo');
  });

  test('returns to the graded card', () => {
    expect(screen.getByText('1/10')).toBeOnTheScreen();
  });

  test('is offered once', () => {
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('restores the plan count', async () => {
    await tapButtons('Close', 'Back');
    expect(screen.getByLabelText('20 new today')).toBeOnTheScreen();
  });

  test('removes the term from the glossary', async () => {
    await tapButtons('Close', 'Back');
    await openTab('Glossary');
    expect(screen.getByText('Learn terms in a chapter to fill your glossary.')).toBeOnTheScreen();
  });

  test('restores today’s reminder', () => {
    expect(services.reminders.scheduled.has(TODAY)).toBe(true);
  });
});

describe('speech', () => {
  test('speaks the reading, not the kanji', async () => {
    const speak = jest.spyOn(services.speech, 'speak');
    await openFlashcards();
    await tapButtons('Listen');

    expect(speak).toHaveBeenCalledWith('あしば');
  });

  test('has no button without a Japanese voice', async () => {
    services.speech.hasJapaneseVoice = async () => false;
    await openFlashcards();

    expect(screen.queryByLabelText('Listen')).toBeNull();
  });

  test('shows an engine failure', async () => {
    jest.spyOn(services.speech, 'speak').mockRejectedValue(new Error('Voice needs a network'));
    await openFlashcards();
    await tapButtons('Listen');

    expect(screen.getByText(/^Could not play/)).toBeOnTheScreen();
  });
});
