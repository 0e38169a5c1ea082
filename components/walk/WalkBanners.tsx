import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { useLocationProblem, useOpenSystemSettings } from '@/lib/hooks/useLocationProblem';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

/** A limit that the walk can go on with. Dismissing it lasts until the end of the walk. */
function PermissionNotice({ icon, message }: { icon: LucideIcon; message: string }) {
  const { t } = useLocale();
  const openSettings = useOpenSystemSettings(null);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Banner
      tone="streak"
      icon={icon}
      message={message}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
      dismissal={{ label: t('common.dismiss'), onPress: () => setIsDismissed(true) }}
    />
  );
}

export function WalkBanners() {
  const { locationAccessStore, walkStore } = useStores();
  const { t } = useLocale();
  const access = useStore(locationAccessStore, (state) => state.access);
  const { isRecovered, hasStartFailed, hasCheckpointFailed } = useStore(walkStore);
  const problem = useLocationProblem();
  const openSettings = useOpenSystemSettings(problem);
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
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {isMeasuring && access.background !== 'granted' && (
        <PermissionNotice icon={Lock} message={t('walk.foregroundOnly')} />
      )}
      {isMeasuring && access.notifications !== 'granted' && (
        <PermissionNotice icon={BellOff} message={t('walk.notificationsOff')} />
      )}
    </>
  );
}
