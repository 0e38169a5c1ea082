import Lightbulb from 'lucide-react-native/icons/lightbulb';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';

import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import type { Dog } from '@/lib/db/schema';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useIsShortScreen } from '@/lib/hooks/useScreenSize';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

function useIsFirstLessonDue(dog: Dog): boolean {
  const { historyStore } = useStores();
  const hasNoSession = useStore(
    historyStore,
    ({ status, entries }) =>
      status === 'ready' &&
      !entries.some((entry) => entry.type === 'session' && entry.dogId === dog.id),
  );
  return hasNoSession && !dog.isFirstLessonDismissed;
}

export function ClickerNotices({ dog }: { dog: Dog }) {
  const { services, clickerStore, dogStore, playerStore, settingsStore } = useStores();
  const { t } = useLocale();
  const reportFailure = useFailureToast();
  const hasSoundFailed = useStore(playerStore, (state) => state.status === 'error');
  const isSilentNoticeDue = useStore(
    settingsStore,
    ({ deviceFlags }) =>
      services.audio.isMutedBySilentSwitch && !deviceFlags.hasDismissedSilentModeNotice,
  );

  // The lesson neither appears nor disappears during a session, since that would move the pad.
  const isRunning = useStore(clickerStore, (state) => state.draft !== null);
  const isLessonDue = useIsFirstLessonDue(dog);
  const [isLessonShown, setIsLessonShown] = useState(isLessonDue);
  if (!isRunning && isLessonShown !== isLessonDue) setIsLessonShown(isLessonDue);

  // A short screen has room for one notice, so the lesson waits for the silent-mode one to go.
  const isShort = useIsShortScreen();
  const hasRoomForLesson = !isShort || !isSilentNoticeDue;

  function dismissLesson() {
    reportFailure(
      dogStore.getState().updateDogPreferences(dog.id, { isFirstLessonDismissed: true }),
    );
  }

  return (
    <>
      {hasSoundFailed && (
        <Banner
          tone="destructive"
          message={t('clicker.soundFailed')}
          action={{ label: t('common.retry'), onPress: playerStore.getState().prepareSound }}
        />
      )}
      {isSilentNoticeDue && (
        <Banner
          tone="streak"
          icon={VolumeX}
          message={t('clicker.silentMode')}
          dismissal={{
            label: t('common.dismiss'),
            disabled: isRunning,
            onPress: () => settingsStore.getState().setDeviceFlag('hasDismissedSilentModeNotice'),
          }}
        />
      )}
      {isLessonShown && hasRoomForLesson && (
        <Banner
          tone="primary"
          icon={Lightbulb}
          title={isShort ? undefined : t('clicker.lesson.title')}
          message={t('clicker.lesson.message')}
          dismissal={{
            label: t('clicker.lesson.dismiss'),
            disabled: isRunning,
            onPress: dismissLesson,
          }}
        />
      )}
    </>
  );
}
