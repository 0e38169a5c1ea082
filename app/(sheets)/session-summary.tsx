import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SessionStats } from '@/components/clicker/SessionStats';
import { DogAvatar } from '@/components/dogs/DogAvatar';
import { NoteInput } from '@/components/history/NoteInput';
import { RatingInput } from '@/components/history/Rating';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet } from '@/components/ui/Sheet';
import { getElapsedSec } from '@/lib/clicker/session';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useDog, useSkill } from '@/lib/hooks/useDogs';
import { useLastDefined } from '@/lib/hooks/useLastDefined';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { useCloseSheetUnless } from '@/lib/hooks/useStoreSheet';
import { getSound } from '@/lib/sounds/catalog';
import { joinDetails } from '@/utils/formatText';

export default function SessionSummarySheet() {
  const { t } = useLocale();
  const clicker = useStore(useStores().clickerStore);
  const draft = useLastDefined(clicker.draft);
  const summary = useLastDefined(clicker.summary);
  const dog = useDog(draft?.dogId);
  const nextDog = useDog(summary?.nextDogId);
  const skill = useSkill(draft?.skillId);
  const saving = useAsyncAction(clicker.saveSession);
  const [isDiscarding, setIsDiscarding] = useState(false);
  useCloseSheetUnless(clicker.summary !== null, clicker.continueSession);
  if (!draft || !summary || !dog) return null;
  // Clicks made after leaving the sheet during a save would be lost when the save completes.
  const isDecisionPending = clicker.summary !== null && (summary.isAutoEnded || saving.isPending);

  return (
    <Sheet
      title={t('clicker.summary.title', { name: dog.name })}
      subtitle={joinDetails(skill?.name, t(getSound(draft.soundId).nameKey))}
      leading={<DogAvatar dog={dog} size={58} />}
      isDismissible={!isDecisionPending}
      footer={
        <>
          <SaveButton label={t('clicker.summary.save')} action={saving} />
          <View className="flex-row flex-wrap justify-around">
            {!summary.isAutoEnded && (
              <Button
                variant="ghost"
                label={t('clicker.summary.continue')}
                onPress={() => router.back()}
              />
            )}
            <Button
              variant="destructiveLink"
              label={t('common.discard')}
              onPress={() => setIsDiscarding(true)}
            />
          </View>
        </>
      }
    >
      {summary.isAutoEnded && (
        <Banner tone="neutral" icon={Clock} message={t('clicker.summary.autoEnded')} />
      )}
      {nextDog && (
        <Banner
          tone="neutral"
          icon={Info}
          message={t('clicker.summary.switching', { name: nextDog.name })}
        />
      )}
      <SessionStats
        clickCount={draft.clickCount}
        durationSec={getElapsedSec(draft.startedAt, summary.endedAtMs)}
      />
      <RatingInput rating={draft.rating} onChange={(rating) => clicker.updateReview({ rating })} />
      <NoteInput note={draft.note ?? ''} onChange={(note) => clicker.updateReview({ note })} />
      {isDiscarding && (
        <ConfirmDialog
          isDestructive
          title={t('clicker.summary.discardTitle')}
          message={t('clicker.summary.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={clicker.discardSession}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
}
