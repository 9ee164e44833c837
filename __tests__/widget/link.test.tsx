import { act, screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

test('a tap on the widget opens Today', async () => {
  const app = await renderApp({ seed: createSeed() });
  await app.press('Settings', 'tab');

  act(() => app.services.linkSource.openUrl('brando://today'));

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a sheet on another screen does not cover Today', async () => {
  const app = await renderApp({ seed: createSeed() });
  await app.press('Settings', 'tab');
  await app.press(/^Language/);

  act(() => app.services.linkSource.openUrl('brando://today'));

  expect(screen.queryByText('Português (Portugal)', { includeHiddenElements: true })).toBeNull();
});
