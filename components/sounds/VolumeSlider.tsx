import Slider from '@react-native-community/slider';
import { type AccessibilityActionEvent, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useSettings';
import { usePalette } from '@/lib/hooks/useTheme';
import { MAX_VOLUME, MIN_VOLUME } from '@/lib/sounds/soundChoice';

const VOLUME_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Sliders report floating-point steps such as 0.30000001. */
function normalizeVolume(volume: number): number {
  return Math.min(Math.max(Math.round(volume * 10) / 10, MIN_VOLUME), MAX_VOLUME);
}

interface VolumeSliderProps {
  volume: number;
  onChange(volume: number): void;
  onRelease(volume: number): void;
}

export function VolumeSlider({ volume, onChange, onRelease }: VolumeSliderProps) {
  const { t } = useLocale();
  const palette = usePalette();
  const percentText = t('common.percent', { percent: Math.round(volume * 100) });

  function stepVolume({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? VOLUME_STEP : -VOLUME_STEP;
    onChange(normalizeVolume(volume + step));
  }

  return (
    // The slider does not pass its label to the iOS control, so this view stands in for it.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('sounds.volume')}
      aria-valuetext={percentText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepVolume}
      className="min-h-12 flex-1 flex-row items-center gap-2"
    >
      <Slider
        testID="volume-slider"
        importantForAccessibility="no-hide-descendants"
        style={{ flex: 1, height: 48 }}
        minimumValue={MIN_VOLUME}
        maximumValue={MAX_VOLUME}
        step={VOLUME_STEP}
        value={volume}
        minimumTrackTintColor={palette['primary-fill']}
        maximumTrackTintColor={palette.input}
        thumbTintColor={palette['primary-fill']}
        onValueChange={(value) => onChange(normalizeVolume(value))}
        onSlidingComplete={(value) => onRelease(normalizeVolume(value))}
      />
      <Text isTabular className="min-w-11 text-right font-semibold text-sm">
        {percentText}
      </Text>
    </View>
  );
}
