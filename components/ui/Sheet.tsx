import { router, usePreventRemove } from 'expo-router';
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '@/lib/hooks/useSettings';
import { cn } from '@/utils/cn';

import { DialogHost } from './DialogHost';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
  isDismissible?: boolean;
  /** A leave guard may keep the sheet open, so a drag returns it to its position. */
  asksBeforeClosing?: boolean;
  children: ReactNode;
}

function closeSheet() {
  router.back();
}

/** The content of a route in the (sheets) group. */
export function Sheet(props: SheetProps) {
  const {
    title,
    subtitle,
    leading,
    footer,
    isDismissible = true,
    asksBeforeClosing,
    children,
  } = props;
  const { t } = useLocale();
  const insets = useSafeAreaInsets();

  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  usePreventRemove(!isDismissible);

  const dragGesture = usePanGesture({
    enabled: isDismissible,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal) scheduleOnRN(closeSheet);
      if (!isDismissal || asksBeforeClosing) offsetY.set(withTiming(0, SLIDE_TIMING));
    },
  });

  // The keyboard shrinks the content area, and a sheet's text field comes last in it.
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  function revealFocusedField() {
    if (KeyboardController.isVisible()) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <DialogHost>
      <View className="flex-1 bg-overlay" onAccessibilityEscape={closeSheet}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1, justifyContent: 'flex-end' }}
        >
          <View className="grow" style={{ minHeight: insets.top + 8 }}>
            {isDismissible && (
              <Touchable aria-label={t('common.close')} className="grow" onPress={closeSheet} />
            )}
          </View>
          <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
            <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: insets.bottom }}>
              <GestureDetector gesture={dragGesture}>
                <View className="gap-3 px-5 pb-3 pt-2.5">
                  <View className="h-[5px] w-11 self-center">
                    {isDismissible && <View className="flex-1 rounded-full bg-input" />}
                  </View>
                  <View className="flex-row items-center gap-3">
                    {leading}
                    <View className="flex-1">
                      <Text
                        role="heading"
                        variant="title"
                        numberOfLines={2}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                      >
                        {title}
                      </Text>
                      {subtitle && <Text variant="secondary">{subtitle}</Text>}
                    </View>
                  </View>
                </View>
              </GestureDetector>
              <ScrollView
                ref={scrollViewRef}
                onLayout={revealFocusedField}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={cn('gap-3 px-5 pt-1', footer ? 'pb-1' : 'pb-4')}
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-1.5 px-5 pb-3 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </DialogHost>
  );
}
