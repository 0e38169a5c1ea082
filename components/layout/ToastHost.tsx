import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Medal from 'lucide-react-native/icons/medal';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Dog } from '@/lib/db/schema';
import { getMilestoneTitle } from '@/lib/history/milestoneText';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useDogs } from '@/lib/hooks/useDogs';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { usePalette } from '@/lib/hooks/useTheme';
import type { Locale } from '@/lib/i18n/locale';
import type { Toast } from '@/lib/stores/noticeStore';
import { cn } from '@/utils/cn';
import { formatNameList, joinDetails } from '@/utils/formatText';

import { HEADER_HEIGHT } from './Header';

const TOAST_STYLES = {
  success: { icon: CircleCheck, background: 'bg-neutral-fill-end', durationMs: 2500 },
  error: { icon: CircleAlert, background: 'bg-destructive-fill', durationMs: 6000 },
  celebration: { icon: Medal, background: 'bg-primary-fill', durationMs: 6000 },
};

function getToastText(toast: Toast, dogs: Dog[], locale: Locale) {
  if (toast.type !== 'celebration') return { title: locale.t(toast.messageKey) };
  const { celebrations } = toast;
  const celebratedDogs = dogs.filter((dog) => celebrations.some(({ dogId }) => dogId === dog.id));
  const titles = new Set(celebrations.map(({ milestone }) => getMilestoneTitle(milestone, locale)));
  return {
    title: locale.t('milestones.celebration', { names: formatNameList(celebratedDogs, locale) }),
    detail: joinDetails(...titles),
  };
}

/** Silent, and transparent to touches, so that it never costs the trainer a tap. */
function ToastView({ toast }: { toast: Toast }) {
  const { noticeStore } = useStores();
  const { title, detail } = getToastText(toast, useDogs(), useLocale());
  const { icon, background, durationMs } = TOAST_STYLES[toast.type];
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + 6;

  useAnnouncement(joinDetails(title, detail));
  useEffect(() => {
    const timeout = setTimeout(noticeStore.getState().dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [noticeStore, toast, durationMs]);

  return (
    <Animated.View
      entering={FadeInUp}
      style={{ position: 'absolute', top, left: 8, right: 8, pointerEvents: 'none' }}
    >
      <View
        role="alert"
        className={cn('flex-row items-center min-h-14 gap-3 rounded-2xl px-4 py-3', background)}
        style={{ boxShadow: `0 6px 18px ${usePalette().shadow}` }}
      >
        <Icon icon={icon} color="on-fill" size={detail ? 32 : 20} />
        <View className="shrink">
          <Text className="font-bold text-on-fill">{title}</Text>
          {detail && <Text className="font-medium text-sm text-on-fill">{detail}</Text>}
        </View>
      </View>
    </Animated.View>
  );
}

export function ToastHost() {
  const toast = useStore(useStores().noticeStore, (state) => state.toast);
  return toast && <ToastView toast={toast} />;
}
