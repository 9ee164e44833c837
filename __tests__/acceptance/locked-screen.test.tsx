import { screen } from '@testing-library/react-native';

import { getCountdownSec, openPlayer } from '@/test/player-app';
import { listNewWorkouts, listPlayedTones, listTransitionDelays } from '@/test/player-device';

// Phases start at 0, 8, 40, 48, 80 and 88 s. At 100 s, the third exercise has 20 s left.
async function lockAfterTenSeconds() {
  const app = await openPlayer();
  await app.advance(10_000);
  await app.setForeground(false);
  app.services.cuePlayer.state.playedCues.length = 0;
  return app;
}

const TRANSITION_TONES = ['tone:transition', 'tone:start', 'tone:transition', 'tone:start'];

describe('check 4: locked for 90 s', () => {
  test('a running process plays each transition, and shows the right phase on unlock', async () => {
    const app = await lockAfterTenSeconds();
    await app.advance(90_000);
    expect(listPlayedTones(app.services)).toEqual(TRANSITION_TONES);
    expect(listTransitionDelays(app.services)[0]).toBe(120);

    await app.setForeground(true);
    expect(screen.getByRole('heading', { name: 'Heel raises' })).toBeOnTheScreen();
    expect(getCountdownSec()).toBe(20);
  });

  test('a running process plays each transition with notifications denied', async () => {
    const app = await lockAfterTenSeconds();
    app.services.notifier.state.permission = 'denied';
    await app.advance(90_000);
    expect(listPlayedTones(app.services)).toEqual(TRANSITION_TONES);
  });

  test('a suspended process leaves a notification for each, and plays no overdue cue', async () => {
    const app = await lockAfterTenSeconds();
    app.services.clock.suspend(90_000);
    expect(listTransitionDelays(app.services).slice(0, 4)).toEqual([40, 48, 80, 88]);

    await app.setForeground(true);
    expect(screen.getByRole('heading', { name: 'Heel raises' })).toBeOnTheScreen();
    expect(getCountdownSec()).toBe(20);
    expect(app.services.cuePlayer.state.playedCues).toEqual([]);
  });
});

test('a session that finished while suspended opens its summary, with the true end', async () => {
  const app = await lockAfterTenSeconds();
  app.services.clock.suspend(3_600_000);
  await app.setForeground(true);

  expect(await screen.findByText('Nicely done')).toBeOnTheScreen();
  expect(await listNewWorkouts(app.services)).toMatchObject([
    { activeSec: 420, endedAt: '2027-01-28T09:48:00.000Z' },
  ]);
  expect(app.services.cuePlayer.state.playedCues).toEqual([]);
});
