import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Footprints from 'lucide-react-native/icons/footprints';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Settings from 'lucide-react-native/icons/settings';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsBackupDue } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { cn } from '@/utils/cn';

import { WalkBar } from './WalkBar';

export const TABS = [
  { name: 'index', labelKey: 'tabs.clicker', icon: CircleDot },
  { name: 'walk', labelKey: 'tabs.walk', icon: Footprints },
  { name: 'history', labelKey: 'tabs.history', icon: ChartColumn },
  { name: 'dogs', labelKey: 'tabs.dogs', icon: PawPrint },
  { name: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

// iOS has no tab trait, and VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Our own bar, because the walk bar sits on top of it and the default one plays touch sounds. */
export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const isBackupDue = useIsBackupDue();
  const selectedName = state.routes[state.index]?.name;

  function openTab(name: string) {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (route) navigateToTab(route.key);
  }

  return (
    <View className="bg-background">
      {selectedName !== 'walk' && <WalkBar />}
      <View
        role="tablist"
        className="flex-row border-t border-border bg-card px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ name, labelKey, icon }) => {
          const isSelected = name === selectedName;
          const hasDot = name === 'settings' && isBackupDue;
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={t(hasDot ? 'settings.backupDueTab' : labelKey)}
              aria-selected={isSelected}
              className="shrink grow items-center gap-0.5 pb-1.5 pt-2"
              onPress={() => openTab(name)}
            >
              <View>
                <Icon icon={icon} color={isSelected ? 'primary' : 'muted-foreground'} size={24} />
                {hasDot && (
                  <View className="absolute -right-1 -top-0.5 size-3 rounded-full border-2 border-card bg-streak" />
                )}
              </View>
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className={cn(
                  'text-xs',
                  isSelected ? 'font-bold text-primary' : 'font-semibold text-muted-foreground',
                )}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
