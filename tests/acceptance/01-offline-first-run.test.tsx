import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { launchApp, services, tapButtons, tapRole } from '../support/app-driver';

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  onlineManager.setOnline(false);
  services.network.setOnline(false);
  await launchApp();
  await tapButtons('I understand');
  await tapRole('radio', 'Bahasa Indonesia');
  await tapButtons('Mulai');
});

test('a fresh offline install shows 9 chapters with no progress, in Indonesian', () => {
  expect(screen.getAllByRole('button', { name: /, 0\/\d+ istilah, 0\/\d+ benar$/ })).toHaveLength(9);
});

test('flashcards open offline without a request', async () => {
  await tapButtons('Perancah', 'Kartu istilah');

  expect(screen.getByText('ashiba')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});
