import { listWorkouts, startDevice } from '@/test/account-devices';
import { runSession, setAppOnline } from '@/test/account-screens';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

test('acceptance check 6: a session finished offline reaches a second device after reconnecting', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 1 }) });
  const secondDevice = await startDevice({ server: app.services.server });
  await setAppOnline(app, false);
  await runSession(app);
  await app.press('Save');
  expect(await listWorkouts(secondDevice)).toHaveLength(1);

  await setAppOnline(app, true);

  expect(await listWorkouts(secondDevice)).toMatchObject([
    { plannedSessionId: '1:1' },
    { plannedSessionId: '1:2' },
  ]);
});
