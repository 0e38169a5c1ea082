import Locate from 'lucide-react-native/icons/locate';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { StatsCard } from '@/components/ui/StatsCard';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { ActiveWalk } from '@/lib/db/schema';
import { useLocationProblem } from '@/lib/hooks/useLocationProblem';
import { useIsShortScreen } from '@/lib/hooks/useScreenSize';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { useWalkDurationSec } from '@/lib/hooks/useWalk';
import { formatWalkPace } from '@/lib/walk/walkText';
import { formatDistance, formatDistanceValue } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { NO_VALUE } from '@/utils/formatText';

import { WalkPanel } from './WalkPanel';

const SIGNAL_ICONS = { searching: Locate, good: Signal, weak: SignalLow, off: MapPinOff };

function StatusPill({ marker, label }: { marker: ReactNode; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-on-fill-shade px-3 py-1.5">
      {marker}
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="font-bold text-sm text-on-fill">
        {label}
      </Text>
    </View>
  );
}

function TrackingStatus() {
  const { t } = useLocale();
  const sampleSignal = useStore(useStores().walkStore, (state) => state.signal);
  const signal = useLocationProblem() ? 'off' : sampleSignal;
  return (
    <>
      <StatusPill
        marker={<View className="size-2 rounded-full bg-walk-signal" />}
        label={t('walk.tracking')}
      />
      <StatusPill
        marker={<Icon icon={SIGNAL_ICONS[signal]} color="on-fill" size={15} />}
        label={t(`walk.signal.${signal}`)}
      />
    </>
  );
}

export function WalkReadouts({ walk, isRecovered }: { walk: ActiveWalk; isRecovered: boolean }) {
  const locale = useLocale();
  const { t, units } = locale;
  const durationSec = useWalkDurationSec(walk);
  const isPaused = walk.state === 'paused';
  // On a short screen, the figures leave room for one banner.
  const isShort = useIsShortScreen();
  const distanceFontSize = isShort ? 52 : 100;
  return (
    <>
      <WalkPanel isPaused={isPaused}>
        <View className="flex-row flex-wrap justify-between gap-2 px-4 pt-4">
          {isPaused ? (
            <StatusPill
              marker={<Icon icon={Pause} color="on-fill" size={13} isFilled />}
              label={t(isRecovered ? 'walk.interrupted' : 'walk.paused')}
            />
          ) : (
            <TrackingStatus />
          )}
        </View>
        <View
          accessible
          aria-label={`${t('stats.distance')}: ${formatDistance(walk.distanceM, locale)}`}
          className="grow items-center justify-center px-4 pb-3"
        >
          <Text
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
            className="font-extrabold text-on-fill"
            style={{ fontSize: distanceFontSize, lineHeight: distanceFontSize * 1.15 }}
          >
            {formatDistanceValue(walk.distanceM, locale)}
          </Text>
          <Text className="font-semibold text-lg text-on-fill">{t(`walk.unitNames.${units}`)}</Text>
        </View>
      </WalkPanel>
      <StatsCard
        isLarge={!isShort}
        stats={[
          { label: t('stats.time'), value: formatDuration(durationSec) },
          {
            label: t('stats.averagePace', { unit: units }),
            value: formatWalkPace(durationSec, walk.distanceM, units) ?? NO_VALUE,
          },
        ]}
      />
    </>
  );
}
