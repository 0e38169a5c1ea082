import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DogAvatarStack } from '@/components/dogs/DogAvatar';
import { NoteInput } from '@/components/history/NoteInput';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet } from '@/components/ui/Sheet';
import { DiscardWalkDialog } from '@/components/walk/DiscardWalkDialog';
import { PrivacyNote } from '@/components/walk/PrivacyNote';
import { WalkStats } from '@/components/walk/WalkStats';
import type { ActiveWalk } from '@/lib/db/schema';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useDogs } from '@/lib/hooks/useDogs';
import { useLastDefined } from '@/lib/hooks/useLastDefined';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { useCloseSheetUnless } from '@/lib/hooks/useStoreSheet';
import { isWalkTooShort } from '@/lib/walk/activeWalk';
import { getWalkDogs } from '@/lib/walk/walkText';
import { formatNameList } from '@/utils/formatText';

function KeepWalkingButton() {
  const { walkStore } = useStores();
  const { t } = useLocale();

  // The sheet closes first, so that the Walk screen can show why a resume fails.
  function keepWalking() {
    walkStore.getState().closeSummary();
    void walkStore.getState().resumeWalk();
  }

  return <Button variant="ghost" label={t('walk.summary.continue')} onPress={keepWalking} />;
}

function TooShortSummary({ walk }: { walk: ActiveWalk }) {
  const { discardWalk, saveWalk } = useStores().walkStore.getState();
  const { t } = useLocale();
  const discarding = useAsyncAction(discardWalk);
  const saving = useAsyncAction(saveWalk);
  return (
    <Sheet
      title={t('walk.summary.tooShortTitle')}
      subtitle={t('walk.summary.tooShortMessage')}
      footer={
        <>
          {discarding.hasFailed && <ErrorBanner message={t('errors.deleteFailed')} />}
          {saving.hasFailed && <ErrorBanner message={t('errors.saveFailed')} />}
          <Button
            variant="destructive"
            label={t('common.discard')}
            onPress={() => discarding.run()}
          />
          <View className="flex-row flex-wrap justify-around">
            <KeepWalkingButton />
            <Button
              variant="ghost"
              label={t('walk.summary.saveAnyway')}
              onPress={() => saving.run()}
            />
          </View>
        </>
      }
    >
      <WalkStats distanceM={walk.distanceM} durationSec={walk.accumulatedSec} />
    </Sheet>
  );
}

function WalkSummary({ walk }: { walk: ActiveWalk }) {
  const { saveWalk, setNote } = useStores().walkStore.getState();
  const locale = useLocale();
  const { t } = locale;
  const dogs = getWalkDogs(walk, useDogs());
  const saving = useAsyncAction(saveWalk);
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Sheet
      title={t('walk.summary.title', { names: formatNameList(dogs, locale) })}
      leading={<DogAvatarStack dogs={dogs} size={dogs.length > 1 ? 44 : 58} />}
      footer={
        <>
          <SaveButton variant="walk" label={t('walk.summary.save')} action={saving} />
          <View className="flex-row flex-wrap justify-around">
            <KeepWalkingButton />
            <Button
              variant="destructiveLink"
              label={t('common.discard')}
              onPress={() => setIsDiscarding(true)}
            />
          </View>
        </>
      }
    >
      <WalkStats distanceM={walk.distanceM} durationSec={walk.accumulatedSec} />
      <NoteInput note={walk.note ?? ''} onChange={setNote} />
      <PrivacyNote />
      {isDiscarding && <DiscardWalkDialog onClose={() => setIsDiscarding(false)} />}
    </Sheet>
  );
}

export default function WalkSummarySheet() {
  const walkState = useStore(useStores().walkStore);
  const walk = useLastDefined(walkState.walk);
  useCloseSheetUnless(walkState.isSummaryOpen, walkState.closeSummary);
  if (!walk) return null;
  return isWalkTooShort(walk) ? <TooShortSummary walk={walk} /> : <WalkSummary walk={walk} />;
}
