import { ActivityIndicator, View } from 'react-native';

import { useLocale } from '@/lib/hooks/useSettings';
import { usePalette } from '@/lib/hooks/useTheme';

import { Text } from './Text';

export function LoadingState() {
  const { t } = useLocale();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-hidden size="large" color={usePalette().primary} />
      <Text variant="secondary">{t('common.loading')}</Text>
    </View>
  );
}
