import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/lib/hooks/useScreenSize';
import { useLocale } from '@/lib/hooks/useSettings';
import { cn } from '@/utils/cn';

export const HEADER_HEIGHT = 56;

export interface HeaderProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: HeaderProps) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      className="border-b border-border bg-card"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="flex-row items-center px-2" style={{ height: HEADER_HEIGHT }}>
        {/* Sides of equal size share the spare width, which centres the title until it needs the room. */}
        <View className="grow items-start">
          <View className={cn('items-start', right ? 'min-w-[72px]' : 'min-w-12')}>{left}</View>
        </View>
        {title && (
          <Text
            role="heading"
            variant={isNarrow ? 'section' : 'heading'}
            numberOfLines={1}

            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="shrink text-center"
          >
            {title}
          </Text>
        )}
        {right ? (
          <View className="grow items-end">
            <View className="min-w-[72px] items-end">{right}</View>
          </View>
        ) : (
          <View className="w-12 shrink-[100] grow" />
        )}
      </View>
    </View>
  );
}

export function BackButton() {
  const { t } = useLocale();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      iconSize={26}
      onPress={() => router.back()}
    />
  );
}

interface HeaderActionProps {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function HeaderAction({ label, isDestructive, onPress }: HeaderActionProps) {
  return (
    <Button
      label={label}
      variant={isDestructive ? 'destructiveLink' : 'link'}
      maxFontScale={COMPACT_FONT_SCALE}
      onPress={onPress}
    />
  );
}
