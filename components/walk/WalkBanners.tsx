import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { useLocationProblem, useOpenSystemSettings } from '@/lib/hooks/useLocationProblem';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

export function WalkBanners() {
  const { locationAccessStore, settingsStore, walkStore } = useStores();
  const { t } = useLocale();
  const access = useStore(locationAccessStore, (state) => state.access);
  const { isRecovered, hasStartFailed, hasCheckpointFailed } = useStore(walkStore);
  const problem = useLocationProblem();
  const openSettings = useOpenSystemSettings(problem);
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
  const { deviceFlags, setDeviceFlag } = useStore(settingsStore);
  // Dismissed for this walk only, because it warns that distance can be lost.
  const [isLockWarningDismissed, setIsLockWarningDismissed] = useState(false);
  const isMeasuring = access !== null && problem === null;
  return (
    <>
      {isRecovered && <Banner tone="streak" message={t('walk.recovered')} />}
      {hasStartFailed && <ErrorBanner message={t('walk.startFailed')} />}
      {hasCheckpointFailed && <ErrorBanner message={t('walk.checkpointFailed')} />}
      {problem && (
        <Banner
          tone="destructive"
          icon={MapPinOff}
          message={t(`walk.problems.${problem}.banner`)}
          action={settingsAction}
        />
      )}
      {isMeasuring && access.background !== 'granted' && !isLockWarningDismissed && (
        <Banner
          tone="streak"
          icon={Lock}
          message={t('walk.foregroundOnly')}
          action={settingsAction}
          dismissal={{ label: t('common.dismiss'), onPress: () => setIsLockWarningDismissed(true) }}
        />
      )}
      {isMeasuring &&
        access.notifications !== 'granted' &&
        !deviceFlags.hasDismissedNotificationNotice && (
          <Banner
            tone="streak"
            icon={BellOff}
            message={t('walk.notificationsOff')}
            action={settingsAction}
            dismissal={{
              label: t('common.dismiss'),
              onPress: () => setDeviceFlag('hasDismissedNotificationNotice'),
            }}
          />
        )}
    </>
  );
}
