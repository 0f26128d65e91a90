import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { getControl, launchApp, relaunchApp, tapButtons, tapElement, tapRole } from '../support/app-driver';

const setDeviceLanguage = (languageCode) => jest.mocked(getLocales).mockReturnValue([{ languageCode }]);

beforeEach(() => void setDeviceLanguage('en'));

test.each([
  ['vi', 'Tôi đã hiểu'],
  ['in', 'Saya mengerti'],
  ['tl', 'Naiintindihan ko'],
  ['ja', 'I understand'],
])('device language %s shows the disclaimer with "%s"', async (languageCode, expectedLabel) => {
  setDeviceLanguage(languageCode);
  await launchApp();

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('the disclaimer can switch language', async () => {
  await launchApp();
  await tapRole('radio', 'Filipino');

  expect(screen.getByText('Hindi opisyal na app')).toBeOnTheScreen();
});

test('a double tap on the disclaimer does not skip the language choice', async () => {
  await launchApp();
  await tapButtons('I understand');
  await tapElement(getControl('Start'), 80);

  expect(screen.getByText('Choose your language')).toBeOnTheScreen();
});

test('the second launch opens Home', async () => {
  await launchApp();
  await tapButtons('I understand', 'Start');
  await relaunchApp();

  expect(screen.getByText('Nothing due. Start a chapter.')).toBeOnTheScreen();
});
