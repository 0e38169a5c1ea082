import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { View } from 'react-native';

import { Mascot } from '@/components/dogs/Mascot';
import { ScrollContent, StackScreen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

function Fact({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <Text className="flex-1 font-medium">{text}</Text>
    </View>
  );
}

export default function AboutScreen() {
  const { system } = useStores().services;
  const { t } = useLocale();
  return (
    <StackScreen title={t('about.title')}>
      <ScrollContent>
        <View className="items-center py-1">
          <View className="size-24 overflow-hidden rounded-[24px]">
            <Gradient from="pad-start" to="pad-end" />
            <Mascot size={96} />
          </View>
          <Text variant="display" className="pt-2">
            {t('appName')}
          </Text>
          <Text variant="secondary">{t('about.version', { version: system.appVersion })}</Text>
          <Text className="pt-1 text-center font-medium">{t('about.tagline')}</Text>
        </View>
        <Section title={t('about.storedTitle')}>
          <Card className="gap-3 p-3.5">
            <Fact icon={PawPrint} tone="primary" text={t('about.storedDogs')} />
            <Fact icon={ChartColumn} tone="primary" text={t('about.storedHistory')} />
            <Text variant="secondary">{t('about.storedWhere')}</Text>
          </Card>
        </Section>
        <Section title={t('about.neverTitle')}>
          <Card className="gap-3 p-3.5">
            <Fact icon={MapPinOff} tone="walk" text={t('about.neverLocation')} />
            <Fact icon={Lock} tone="walk" text={t('about.neverPassphrase')} />
            <Fact icon={EyeOff} tone="walk" text={t('about.neverAnalytics')} />
          </Card>
        </Section>
        <Card>
          <ListRow
            leading={<IconTile icon={FileText} tone="neutral" />}
            title={t('about.licences')}
            onPress={() => router.navigate('/licences')}
          />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
