import { useState } from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Gradient } from '@/components/ui/Gradient';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

import { PadDisc } from './PadDisc';

const MAX_DISC_SIZE = 200;
const CAPTION_CLEARANCE = 44;

function PadCaption() {
  const { clickerStore, playerStore } = useStores();
  const { t } = useLocale();
  const isRunning = useStore(clickerStore, (state) => state.draft !== null);
  const playerStatus = useStore(playerStore, (state) => state.status);
  const captionKeys = {
    loading: 'clicker.loadingCaption',
    error: 'clicker.soundFailed',
    ready: isRunning ? 'clicker.runningCaption' : 'clicker.idleCaption',
  } as const;
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      className="absolute inset-x-3 bottom-3.5 text-center font-semibold text-on-fill"
    >
      {t(captionKeys[playerStatus])}
    </Text>
  );
}

/**
 * Uses the responder system rather than Pressable, which reports only the first finger: here every
 * touch-down clicks, even while another finger rests on the pad. The pad subscribes to no session
 * state, so a tap does not re-render it.
 */
export function ClickerPad() {
  const { clickerStore } = useStores();
  const { t } = useLocale();
  const [discSize, setDiscSize] = useState(MAX_DISC_SIZE);
  const pressDepth = useSharedValue(0);
  const ringProgress = useSharedValue(1);

  function handleTouchDown() {
    if (!clickerStore.getState().registerClick()) return;
    pressDepth.set(withTiming(1, { duration: 40 }));
    ringProgress.set(0);
    ringProgress.set(withTiming(1, { duration: 500 }));
  }

  function handleTouchUp() {
    pressDepth.set(withTiming(0, { duration: 140 }));
  }

  function handleActivation() {
    handleTouchDown();
    handleTouchUp();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('clicker.pad')}
      accessibilityHint={t('clicker.padHint')}
      accessibilityActions={[{ name: 'activate', label: t('clicker.padAction') }]}
      className="min-h-[120px] grow basis-0 items-center justify-center overflow-hidden rounded-3xl pb-7"
      // TalkBack sends the action and VoiceOver the tap.
      onAccessibilityAction={handleActivation}
      onAccessibilityTap={handleActivation}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouchDown}
      onResponderEnd={handleTouchUp}
      onResponderTerminate={handleTouchUp}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiscSize(Math.max(0, Math.min(MAX_DISC_SIZE, (layout.height - CAPTION_CLEARANCE) * 0.7)))
      }
    >
      <Gradient from="pad-start" to="pad-end" />
      <PadDisc size={discSize} pressDepth={pressDepth} ringProgress={ringProgress} />
      <PadCaption />
    </View>
  );
}
