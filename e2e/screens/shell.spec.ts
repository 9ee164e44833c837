import { createSeed } from '@/test/fixtures';

import { defineScenario } from './scenario';

defineScenario('shell', async ({ open, capture }) => {
  await open({ seed: createSeed({ doneCount: 9 }) });
  await capture('shell');
});
