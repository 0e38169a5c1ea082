import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ScrollContent, TabScreen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen, useIsShortScreen } from '@/lib/hooks/useScreenSize';
import { useLocale } from '@/lib/hooks/useSettings';
import { usePalette } from '@/lib/hooks/useTheme';

import { Mascot } from './Mascot';

const FEATURES = [
  { icon: CircleDot, tone: 'primary', textKey: 'welcome.clicker' },
  { icon: Footprints, tone: 'walk', textKey: 'welcome.walks' },
  { icon: Lock, tone: 'streak', textKey: 'welcome.privacy' },
] as const;

function WelcomePicture({ size }: { size: number }) {
  const { primary } = usePalette();
  return (
    <View className="items-center overflow-hidden bg-primary-muted pt-2">
      <View
        className="absolute rounded-full bg-primary-soft"
        style={{ top: size * 0.2, width: size * 1.22, height: size * 1.22 }}
      />
      <View>
        <Mascot size={size} />
        <View aria-hidden className="absolute -right-6 top-3">
          <Svg width={56} height={56} viewBox="0 0 56 56">
            <Path
              d="M10 24l4-18M24 33l17-14M30 47h19"
              stroke={primary}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
    </View>
  );
}

/** What a tab shows while there is no dog. */
export function WelcomeScreen() {
  const { t } = useLocale();
  const isShort = useIsShortScreen();
  const isCompact = useIsNarrowScreen() || isShort;
  return (
    <TabScreen title={t('appName')}>
      <ScrollContent contentContainerClassName="justify-center gap-2 px-5">
        <Card>
          <WelcomePicture size={isCompact ? 136 : 204} />
          <View className="gap-3 p-5">
            <View className="gap-1">
              <Text role="heading" variant={isCompact ? 'title' : 'display'}>
                {t('welcome.title')}
              </Text>
              <Text className="text-[15px] text-muted-foreground">{t('welcome.subtitle')}</Text>
            </View>
            {!isCompact &&
              FEATURES.map(({ icon, tone, textKey }) => (
                <View key={textKey} className="flex-row items-center gap-3">
                  <IconTile icon={icon} tone={tone} />
                  <Text className="flex-1 font-medium">{t(textKey)}</Text>
                </View>
              ))}
            <Button
              icon={Plus}
              label={t('welcome.addDog')}
              className="mt-1"
              onPress={() => router.navigate('/dog/new')}
            />
          </View>
        </Card>
        <Button
          variant="link"
          label={t('welcome.restore')}
          onPress={() => router.navigate('/restore')}
        />
      </ScrollContent>
    </TabScreen>
  );
}
