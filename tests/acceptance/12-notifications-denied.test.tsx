import { screen } from '@testing-library/react-native';

import { getControl, launchOnboardedApp, openTab, services, tapRole } from '../support/app-driver';

test('denying notifications leaves the toggle off and shows the hint', async () => {
  services.reminders.permission = 'denied';
  await launchOnboardedApp();
  await openTab('Settings');

  await tapRole('switch', 'Reminder at 20:00');

  expect(getControl('Reminder at 20:00', 'switch')).not.toBeChecked();
  expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
});
