import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { cn } from '@/utils/cn';

import { BackButton, Header, type HeaderProps } from './Header';

type ScreenProps = HeaderProps & { children: ReactNode };

export function TabScreen({ children, ...headerProps }: ScreenProps) {
  const { noticeStore } = useStores();
  const { t } = useLocale();
  const hasQuarantineNotice = useStore(noticeStore, (state) => state.hasQuarantineNotice);
  return (
    <View className="flex-1 bg-background">
      <Header {...headerProps} />
      {hasQuarantineNotice && (
        <View className="px-4 pt-3">
          <Banner
            tone="streak"
            message={t('problems.quarantine')}
            dismissal={{
              label: t('common.dismiss'),
              onPress: () => noticeStore.getState().setQuarantineNotice(false),
            }}
          />
        </View>
      )}
      {children}
    </View>
  );
}

/** A screen that is pushed over the tabs. */
export function StackScreen({ children, ...headerProps }: ScreenProps) {
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <Header left={<BackButton />} {...headerProps} />
      {children}
    </View>
  );
}

export function ScrollContent({ contentContainerClassName, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={cn('grow gap-3 p-4', contentContainerClassName)}
      {...props}
    />
  );
}
