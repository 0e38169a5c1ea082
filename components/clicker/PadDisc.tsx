import PawPrint from 'lucide-react-native/icons/paw-print';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/lib/hooks/useTheme';

const HALO_SCALES = [2.1, 1.55];

interface PadDiscProps {
  size: number;
  /** 0 at rest and 1 when pressed. */
  pressDepth: SharedValue<number>;
  /** Runs from 0 to 1 after each click. */
  ringProgress: SharedValue<number>;
}

export function PadDisc({ size, pressDepth, ringProgress }: PadDiscProps) {
  const palette = usePalette();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const edgeHeight = size * 0.045;
  const sinkStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pressDepth.get() * edgeHeight }],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - ringProgress.get()),
    transform: [{ scale: 1 + ringProgress.get() * 1.1 }],
  }));

  return (
    <View style={circle}>
      {HALO_SCALES.map((scale) => (
        <View
          key={scale}
          className="absolute bg-on-fill opacity-[0.07]"
          style={{ ...circle, transform: [{ scale }] }}
        />
      ))}
      <Animated.View
        style={[
          circle,
          { position: 'absolute', borderWidth: 3, borderColor: palette['on-fill'] },
          ringStyle,
        ]}
      />
      <View
        className="absolute bg-disc-edge"
        style={{ ...circle, top: edgeHeight, boxShadow: `0 14px 32px ${palette.shadow}` }}
      />
      <Animated.View style={sinkStyle}>
        <View className="items-center justify-center overflow-hidden" style={circle}>
          <Gradient from="disc-start" to="disc-end" />
          <Icon icon={PawPrint} color="disc-icon" size={size * 0.42} isFilled />
        </View>
      </Animated.View>
    </View>
  );
}
