import { addRest, skipBlock, toggleEasierVersion } from '@/lib/player/controls';
import { listCues } from '@/lib/player/cues';
import { DEFAULT_SOUND_SETTINGS } from '@/lib/player/sound-settings';
import { listPlayedTones, startSession } from '@/test/player-device';
import { createStructure, createTestSession } from '@/test/session-builders';

test('every cue of a session derives from its timeline', () => {
  const { steps } = createTestSession(0, { ...createStructure(['clamshell']), rounds: 1 });
  expect(listCues(steps)).toEqual([
    { atMs: 0, tone: 'transition', phrase: 'toFloor' },
    { atMs: 2700, exerciseId: 'clamshell' },
    { atMs: 25_000, phrase: 'countdown' },
    { atMs: 28_000, tone: 'start' },
    { atMs: 41_000, phrase: 'countdown' },
    { atMs: 44_000, tone: 'transition', phrase: 'switchSides' },
    { atMs: 49_000, phrase: 'countdown' },
    { atMs: 52_000, tone: 'start' },
    { atMs: 65_000, phrase: 'countdown' },
    { atMs: 68_000, tone: 'finish', phrase: 'finish' },
  ]);
});

test('a 4 s side switch has no countdown over its phrase', () => {
  const { steps } = createTestSession(0, createStructure(['seated-hamstring-stretch']));
  expect(listCues(steps).filter(({ atMs }) => atMs > 24_000 && atMs < 28_000)).toEqual([]);
});

test.each([
  [{}, ['tone:transition', 'haptic', 'phrase:getReady:en', 'speech:Seated march']],
  [{ voice: false }, ['tone:transition', 'haptic']],
  [{ tones: false }, ['haptic', 'phrase:getReady:en', 'speech:Seated march']],
  [{ haptics: false }, ['tone:transition', 'phrase:getReady:en', 'speech:Seated march']],
])('with the settings %j, get ready plays %j', async (settings, expected) => {
  const { services } = await startSession((_, controller) =>
    controller.setCueOptions({ ...DEFAULT_SOUND_SETTINGS, locale: 'en', ...settings }),
  );
  await services.clock.advance(2000);
  expect(services.cuePlayer.state.playedCues).toEqual(expected);
});

test('the countdown starts 3 s before the transition', async () => {
  const { services } = await startSession();
  await services.clock.advance(4999);
  expect(services.cuePlayer.state.playedCues).not.toContain('phrase:countdown:en');
  await services.clock.advance(1);
  expect(services.cuePlayer.state.playedCues).toContain('phrase:countdown:en');
});

test('a pause stops the clip, and resuming does not repeat it', async () => {
  const { services, controller } = await startSession();
  await services.clock.advance(5000);
  controller.pause();
  expect(services.cuePlayer.state.isActive).toBe(false);
  services.cuePlayer.state.playedCues.length = 0;
  await services.clock.advance(60_000);
  controller.resume();
  await services.clock.advance(3000);
  expect(services.cuePlayer.state.playedCues).toEqual(['tone:start', 'haptic']);
});

test('skip announces the next exercise, and none of the skipped cues', async () => {
  const { services, controller } = await startSession();
  await services.clock.advance(1000);
  services.cuePlayer.state.playedCues.length = 0;
  controller.applyControl(skipBlock);
  await services.clock.advance(2000);
  expect(services.cuePlayer.state.playedCues).toEqual([
    'tone:transition',
    'haptic',
    'phrase:getReady:en',
    'speech:Knee straighteners',
  ]);
});

test('extra rest stops a countdown that has begun', async () => {
  const { services, controller } = await startSession();
  await services.clock.advance(148_000);
  controller.applyControl(addRest);
  expect(services.cuePlayer.state.isActive).toBe(false);
});

test('the easier version lets a countdown finish', async () => {
  const { services, controller } = await startSession();
  await services.clock.advance(6000);
  controller.applyControl(toggleEasierVersion);
  expect(services.cuePlayer.state.isActive).toBe(true);
});

test('a transition that a notification has just sounded is not played again', async () => {
  const { services } = await startSession();
  await services.clock.advance(2000);
  services.clock.suspend(6500);
  await services.clock.advance(0);
  expect(listPlayedTones(services)).toEqual(['tone:transition']);
});

test('an audio error never ends the session', async () => {
  const { services, controller, getSession } = await startSession(({ cuePlayer }) => {
    cuePlayer.state.error = new Error('Session activation failed');
  });
  await services.clock.advance(50_000);
  expect([controller.getState().status, getSession().activeMs]).toEqual(['running', 50_000]);
  expect(services.logger.errors[0].message).toBe('Cue playback failed');
});

test('background execution lasts until the finish cue has played', async () => {
  const { services } = await startSession();
  await services.clock.advance(420_000);
  expect(services.cuePlayer.state.playedCues.at(-1)).toBe('phrase:finish:en');
  expect(services.backgroundExecution.state.isRunning).toBe(true);
  await services.clock.advance(4000);
  expect(services.backgroundExecution.state.isRunning).toBe(false);
  expect(services.cuePlayer.state.isActive).toBe(false);
});
