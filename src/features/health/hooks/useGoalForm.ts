import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../hooks/useServices';
import type { Goal } from '../../goals/types';
import { changeGoal } from '../service/changeGoal';
import { createGoalSchema } from '../utils/goalSchema';

export function useGoalForm(goal: Goal, onSaved: () => void) {
  const { region } = useServices();
  const schema = createGoalSchema(goal.kind, region);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { target: String(goal.target), isActive: goal.isActive },
  });
  const [targetText, isActive] = useWatch({ control, name: ['target', 'isActive'] });
  const { runMutation } = useDatabaseMutation(changeGoal, {
    successMessage: 'Goal saved',
    onSuccess: onSaved,
  });
  const validTarget = schema.shape.target.safeParse(targetText).data;

  function setTarget(target: number) {
    setValue('target', String(target), { shouldDirty: true, shouldValidate: true });
  }

  function setActive(shouldBeActive: boolean) {
    setValue('isActive', shouldBeActive, { shouldDirty: true });
    // An inactive goal hides its target field, where an error would block Save unseen.
    if (validTarget === undefined) setTarget(goal.target);
  }

  return {
    control,
    hasTargetError: formState.errors.target !== undefined,
    isActive,
    isDirty: formState.isDirty,
    validTarget,
    setActive,
    setTarget,
    submitForm: handleSubmit(values => runMutation({ kind: goal.kind, ...values })),
  };
}
