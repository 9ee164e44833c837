import { fireEvent, screen } from '@testing-library/react-native';

import licences from '@/constants/licences.json';
import { dependencies } from '@/package.json';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

async function openAbout() {
  const app = await renderApp({ seed: createSeed() });
  await app.press('Settings', 'tab');
  await app.press(/About Brando/);
  return app;
}

test('shows the disclaimer', async () => {
  await openAbout();
  expect(screen.getByText(/Talk to a healthcare professional before you start/)).toBeOnTheScreen();
});

test.each([
  ['Warning signs', /stop whenever you need to/],
  ['Privacy policy', /The app contacts no other server/],
  ['Licences', /SIL Open Font License/],
])('opens %s', async (name, text) => {
  const app = await openAbout();
  await app.press(name);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the privacy policy opens without an account', async () => {
  const app = await renderApp();
  await app.press('I understand', 'checkbox');
  await app.press('Get started');
  fireEvent.press(screen.getByText('How your data is kept private'));
  expect(await screen.findByText(/The app contacts no other server/)).toBeOnTheScreen();
});

test('a package opens its licence text', async () => {
  const app = await openAbout();
  await app.press('Licences');
  await app.press(/@babel\/runtime/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  await app.press('Close');
  expect(screen.queryByText(/Permission is hereby granted/)).toBeNull();
});

test('`npm run licences` has listed every direct dependency', () => {
  const listedNames = licences.packages.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
