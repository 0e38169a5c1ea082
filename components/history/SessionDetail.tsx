import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { SessionStats } from '@/components/clicker/SessionStats';
import { getSessionDurationSec } from '@/lib/clicker/session';
import type { SessionEntry } from '@/lib/history/entries';
import { sessionEditSchema } from '@/lib/history/entryForms';
import { useDogs, useSkill } from '@/lib/hooks/useDogs';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { getSound } from '@/lib/sounds/catalog';
import { formatNameList } from '@/utils/formatText';

import { NoteField } from './EntryFields';
import { EntryForm } from './EntryForm';
import { EntryHeading } from './EntryHeading';
import { RatingField, SessionDogField, SkillField } from './SessionFields';

export function SessionDetail({ entry }: { entry: SessionEntry }) {
  const { session } = entry;
  const { entryActions } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const dogs = useDogs().filter((dog) => dog.id === session.dogId);
  const form = useForm({
    resolver: zodResolver(sessionEditSchema),
    defaultValues: {
      dogId: session.dogId,
      skillName: useSkill(session.skillId)?.name ?? '',
      rating: session.rating ?? null,
      note: session.note ?? '',
    },
  });

  return (
    <EntryForm
      title={t('history.session')}
      form={form}
      saveLabel={t('entry.saveChanges')}
      onSave={(edit) => entryActions.editSession(session, edit)}
      deletion={{
        label: t('entry.deleteSession'),
        confirmTitle: t('entry.deleteSessionTitle'),
        confirmMessage: t('entry.deleteMessage', { names: formatNameList(dogs, locale) }),
        onDelete: () => entryActions.deleteSession(session),
      }}
    >
      <EntryHeading entry={entry} dogs={dogs} detail={t(getSound(session.soundId).nameKey)} />
      <SessionStats clickCount={session.clickCount} durationSec={getSessionDurationSec(session)} />
      <RatingField />
      <SkillField />
      <NoteField />
      <SessionDogField />
    </EntryForm>
  );
}
