import { screen } from 'expo-router/testing-library';

import { launchApp, press } from '../support/phone';

test('Macros says that it is unavailable and opens nothing', async () => {
  await launchApp('/tools');
  await press(/Macros/);
  expect(screen).toHavePathname('/tools');
  expect(screen.getAllByText('Temporarily unavailable')).toHaveLength(2);
});
