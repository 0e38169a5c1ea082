import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DurationField, NoteField, StartFields } from '@/components/history/EntryFields';
import { EntryForm } from '@/components/history/EntryForm';
import { RatingField, SessionDogField, SkillField } from '@/components/history/SessionFields';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { FormTextField } from '@/components/ui/FormTextField';
import { getDayNumber } from '@/lib/history/days';
import {
  createPastSessionSchema,
  type PastSessionInput,
  type PastSession,
} from '@/lib/history/entryForms';
import { usePastEntryDefaults } from '@/lib/hooks/usePastEntryDefaults';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

export default function PastSessionScreen() {
  const { entryActions, historyFilterStore, services } = useStores();
  const { t } = useLocale();
  const { dogId, fields } = usePastEntryDefaults();
  const form = useForm({
    resolver: zodResolver(createPastSessionSchema(() => services.clock.getNowMs())),
    defaultValues: { ...fields, dogId, clickCount: '', skillName: '', rating: null },
  });
  if (!dogId) return <NotFoundScreen />;

  async function saveEntry(values: PastSession) {
    await entryActions.addPastSession(values);
    const dayNumber = getDayNumber(values.startedAt.getTime());
    historyFilterStore
      .getState()
      .revealEntry({ type: 'session', dogIds: [values.dogId], dayNumber });
  }

  return (
    <EntryForm
      title={t('history.addSession')}
      form={form}
      saveLabel={t('clicker.summary.save')}
      onSave={saveEntry}
    >
      <SessionDogField />
      <StartFields />
      <DurationField />
      <FormTextField<PastSessionInput>
        name="clickCount"
        label={t('stats.clicks')}
        inputMode="numeric"
      />
      <SkillField />
      <RatingField />
      <NoteField />
    </EntryForm>
  );
}
