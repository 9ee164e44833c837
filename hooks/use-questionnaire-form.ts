import { zodResolver } from '@hookform/resolvers/zod';
import {
  type RefCallBack,
  useController,
  useForm,
  useFormContext,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { QuestionnaireMode } from '@/lib/navigation';
import {
  type PartialAnswers,
  type QuestionnaireInput,
  questionnaireSchema,
} from '@/lib/questionnaire/schema';
import { listStepFields, type Step, STEPS } from '@/lib/questionnaire/steps';
import type { Questionnaire } from '@/lib/records';

type QuestionnaireForm = {
  form: UseFormReturn<QuestionnaireInput, unknown, Questionnaire>;
  /** Shows the step's errors, if it has any. */
  validateStep(step: Step): Promise<boolean>;
  /** Opens the plan preview, or passes the first invalid step to `showStep`. */
  openPreview(showStep: (step: Step) => void): Promise<void>;
};

export function useQuestionnaireForm(
  initialAnswers: PartialAnswers,
  mode: QuestionnaireMode,
): QuestionnaireForm {
  const navigation = useRootNavigation();
  const form = useForm<QuestionnaireInput, unknown, Questionnaire>({
    resolver: zodResolver(questionnaireSchema),
    defaultValues: initialAnswers,
  });
  const validateStep = (step: Step): Promise<boolean> =>
    form.trigger(listStepFields(step), { shouldFocus: true });

  async function openPreview(showStep: (step: Step) => void): Promise<void> {
    for (const step of STEPS) {
      if (!(await validateStep(step))) return showStep(step);
    }
    const draft = questionnaireSchema.parse(form.getValues());
    navigation.navigate('PlanPreview', { draft, mode });
  }

  return { form, validateStep, openPreview };
}

type AnswerField<Name extends keyof QuestionnaireInput> = {
  value: PartialAnswers[Name];
  setValue(value: QuestionnaireInput[Name]): void;
  isInvalid: boolean;
  inputRef: RefCallBack;
};

/** One field of the enclosing form. An invalid field is validated again on each change. */
export function useAnswerField<Name extends keyof QuestionnaireInput>(
  name: Name,
): AnswerField<Name> {
  const { trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  return {
    value: field.value,
    setValue(value) {
      field.onChange(value);
      if (fieldState.invalid) void trigger(name);
    },
    isInvalid: fieldState.invalid,
    inputRef: field.ref,
  };
}

/** The current values of the enclosing form. */
export function useAnswers(): PartialAnswers {
  return useWatch() as PartialAnswers;
}
