import { createProfile } from './fixtures';
import { renderApp, type TestApp } from './render-app';
import { startsWith } from './starts-with';

/** The labels to press on each of the eight steps, in order. */
const DEFAULT_CHOICES = {
  conditions: [] as string[],
  canUseFloor: ['Yes'],
  painfulJoints: ['None'],
  hasMat: ['Yes'],
  standing: ['Standing is OK'],
  weekdays: ['Monday', 'Tuesday', 'Thursday', 'Saturday'],
  energy: ['Moderate'],
  delayedSymptoms: ['No$'],
};
const CHECKBOX_STEPS = ['conditions', 'painfulJoints', 'weekdays'];

type Choices = Partial<typeof DEFAULT_CHOICES>;

/** A signed-in account without a plan, on the first question. */
export function renderNewAccount(): Promise<TestApp> {
  return renderApp({ seed: { profile: createProfile() } });
}

/** Answers from the first step. It stops on `untilStep` unanswered, or else on the plan preview. */
export async function answerSteps(
  app: TestApp,
  choices: Choices = {},
  untilStep?: keyof Choices,
): Promise<void> {
  for (const [step, labels] of Object.entries({ ...DEFAULT_CHOICES, ...choices })) {
    if (step === untilStep) return;
    for (const label of labels) {
      await app.press(startsWith(label), CHECKBOX_STEPS.includes(step) ? 'checkbox' : 'radio');
    }
    await app.press(/^(Continue|See my plan)$/);
  }
}
