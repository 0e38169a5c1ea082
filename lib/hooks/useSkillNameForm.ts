import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { skillFormSchema } from '@/lib/dogs/dogForms';

import { useLeaveGuard } from './useLeaveGuard';

export type SkillNameForm = ReturnType<typeof useSkillNameForm>;

export function useSkillNameForm(initialName: string) {
  const form = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(skillFormSchema),
  });
  const { isDirty } = form.formState;
  return { form, isDirty, guard: useLeaveGuard(isDirty) };
}
