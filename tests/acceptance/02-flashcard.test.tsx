import { screen } from '@testing-library/react-native';

import { launchOnboardedApp, tapButtons, tapElement } from '../support/app-driver';
import { getItem } from '../support/fixtures';

test('a flipped chapter 3 card shows furigana, romaji, the English meaning and the source', async () => {
  const { source } = getItem('T-026');
  await launchOnboardedApp();
  await tapButtons('Scaffolding', 'Flashcards');

  await tapElement(screen.getByTestId('flashcard'));

  for (const text of ['あしば', '足場', 'ashiba', 'Scaffold', `${source.title} ${source.section}`]) {
    expect(screen.getAllByText(text)[0]).toBeVisible();
  }
});
