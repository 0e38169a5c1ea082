import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useSettings';

export function PrivacyNote() {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={ShieldCheck} color="muted-foreground" size={16} />
      <Text variant="secondary" className="shrink">
        {t('walk.privacy')}
      </Text>
    </View>
  );
}
