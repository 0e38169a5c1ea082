import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useSettings';
import { cn } from '@/utils/cn';

export interface HeaderProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: HeaderProps) {
  return (
    <View
      className="border-b border-border bg-card"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="h-14 flex-row items-center px-2">
        {/* The sides share the spare width, which centres the title until it needs the room. */}
        <View className={cn('grow items-start', right ? 'min-w-[72px]' : 'min-w-12')}>{left}</View>
        {title && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="shrink text-center"
          >
            {title}
          </Text>
        )}
        <View className={cn('grow items-end', right ? 'min-w-[72px]' : 'w-12 shrink-[100]')}>
          {right}
        </View>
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
