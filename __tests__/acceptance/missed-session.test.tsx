import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { requirePlanView } from '@/lib/plan/load-plan';
import { createSeed } from '@/test/fixtures';
import { renderApp, type TestApp } from '@/test/render-app';

const MONDAY_NIGHT = new Date('2027-01-25T23:59:00Z');

it.each<[string, (app: TestApp) => Promise<void>]>([
  ['foreground', (app) => app.advance(millisecondsInMinute)],
  [
    'background',
    async (app) => {
      await app.setForeground(false);
      app.services.clock.setNow(new Date('2027-01-26T08:00:00Z'));
      await app.setForeground(true);
    },
  ],
])(
  'check 7: a session left overnight in the %s moves to the next chosen day',
  async (_name, passMidnight) => {
    const seed = createSeed({
      answers: { weekdays: [1, 3, 5, 6] },
      doneCount: 4,
      now: MONDAY_NIGHT,
    });
    const app = await renderApp({ seed, now: MONDAY_NIGHT });
    expect(await screen.findByText('Session 5 of 28')).toBeOnTheScreen();

    await passMidnight(app);

    expect(await screen.findByText('Session 5 has moved to tomorrow.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday 27 January, session planned')).toBeOnTheScreen();
    const { database, clock } = app.services;
    const { sessions } = await database.read((reader) => requirePlanView(reader, clock.getNow()));
    expect(sessions).toHaveLength(28);
    expect(sessions.slice(4, 7).map((session) => session.scheduledDate)).toEqual([
      '2027-01-27',
      '2027-01-29',
      '2027-01-30',
    ]);
  },
);
