import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useServices } from '../../../hooks/useServices';
import { GOAL_RULES } from '../../goals/utils/goalRules';
import { createProfileSchema } from '../utils/profileSchema';

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm() {
  const { region } = useServices();
  return useForm({
    resolver: zodResolver(createProfileSchema(region)),
    defaultValues: { goalSteps: String(GOAL_RULES.daily_steps.defaultTarget), weightKg: '' },
  });
}
