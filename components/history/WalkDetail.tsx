import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { WalkStats } from '@/components/walk/WalkStats';
import { getWalkGroup, type WalkEntry } from '@/lib/history/entries';
import {
  createWalkFormSchema,
  getDurationText,
  type WalkFormValues,
} from '@/lib/history/entryForms';
import { useDogs } from '@/lib/hooks/useDogs';
import { useEntries } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { formatDistanceValue, METRES_PER_UNIT } from '@/utils/formatDistance';
import { formatNameList } from '@/utils/formatText';

import { DistanceField, DurationField, NoteField } from './EntryFields';
import { EntryForm } from './EntryForm';
import { EntryHeading } from './EntryHeading';

export function WalkDetail({ entry }: { entry: WalkEntry }) {
  const { walk } = entry;
  const { entryActions, services } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const entries = useEntries();
  const [defaultValues] = useState(() => ({
    dogIds: getWalkGroup(entries, walk).map((member) => member.dogId),
    startedAt: new Date(entry.startedAtMs),
    durationSec: getDurationText(walk.activeDurationSec),
    distance: formatDistanceValue(walk.distanceM, locale),
    note: walk.note ?? '',
  }));
  const dogs = useDogs().filter((dog) => defaultValues.dogIds.includes(dog.id));
  const schema = createWalkFormSchema(() => services.clock.getNowMs(), walk.activeDurationSec);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const input = useWatch({ control: form.control });

  function getFigures({ durationSec, distance, note }: WalkFormValues) {
    // The field shows a rounded distance, which must not replace the measured one unless edited.
    const isDistanceEdited = input.distance !== defaultValues.distance;
    const distanceM = isDistanceEdited ? distance * METRES_PER_UNIT[locale.units] : walk.distanceM;
    return { activeDurationSec: durationSec, distanceM, note };
  }

  const validValues = schema.safeParse(input).data;
  const shownFigures = validValues ? getFigures(validValues) : walk;

  return (
    <EntryForm
      title={t('history.walk')}
      form={form}
      saveLabel={t('entry.saveChanges')}
      saveVariant="walk"
      onSave={(values) => entryActions.editWalk(walk, getFigures(values))}
      deletion={{
        label: t('entry.deleteWalk'),
        confirmTitle: t('entry.deleteWalkTitle'),
        confirmMessage: t('entry.deleteMessage', { names: formatNameList(dogs, locale) }),
        onDelete: () => entryActions.deleteWalk(walk),
      }}
    >
      <EntryHeading entry={entry} dogs={dogs} />
      <WalkStats distanceM={shownFigures.distanceM} durationSec={shownFigures.activeDurationSec} />
      {dogs.length > 1 && <Banner tone="walk" icon={Info} message={t('entry.sharedWalk')} />}
      <DistanceField />
      <DurationField />
      <NoteField />
    </EntryForm>
  );
}
