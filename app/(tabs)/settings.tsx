import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { ScrollContent, TabScreen } from '@/components/layout/Screen';
import { DataSection } from '@/components/settings/DataSection';
import { Card, ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ControlRow, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Switch } from '@/components/ui/Switch';
import { type Settings, THEMES, UNITS } from '@/lib/db/schema';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { LANGUAGE_NAMES } from '@/lib/i18n/translate';
import { getSound } from '@/lib/sounds/catalog';

export default function SettingsScreen() {
  const { settingsStore } = useStores();
  const { t } = useLocale();
  const settings = useSettings();
  const reportFailure = useFailureToast();

  function changeSettings(changes: Partial<Settings>) {
    reportFailure(settingsStore.getState().updateSettings(changes));
  }

  return (
    <TabScreen title={t('tabs.settings')}>
      <ScrollContent contentContainerClassName="pt-3">
        <Section title={t('settings.general')}>
          <ListCard>
            <ControlRow
              leading={<IconTile icon={Moon} tone="primary" />}
              title={t('settings.theme')}
            >
              <SegmentedControl
                label={t('settings.theme')}
                values={THEMES}
                selectedValue={settings.theme}
                getLabel={(theme) => t(`settings.themes.${theme}`)}
                onChange={(theme) => changeSettings({ theme })}
              />
            </ControlRow>
            <ListRow
              leading={<IconTile icon={Languages} tone="primary" />}
              title={t('settings.language')}
              value={LANGUAGE_NAMES[settings.language]}
              onPress={() => router.navigate('/language')}
            />
            <ControlRow leading={<IconTile icon={Ruler} tone="walk" />} title={t('settings.units')}>
              <SegmentedControl
                label={t('settings.units')}
                values={UNITS}
                selectedValue={settings.units}
                getLabel={(units) => units}
                onChange={(units) => changeSettings({ units })}
              />
            </ControlRow>
          </ListCard>
        </Section>
        <Section title={t('tabs.clicker')}>
          <ListCard>
            <ListRow
              leading={<IconTile icon={AudioLines} tone="primary" />}
              title={t('sounds.title')}
              value={t(getSound(settings.globalDefaultSoundId).nameKey)}
              onPress={() => router.navigate('/sounds')}
            />
            <ControlRow
              leading={<IconTile icon={Vibrate} tone="primary" />}
              title={t('settings.haptics')}
            >
              <Switch
                label={t('settings.haptics')}
                isOn={settings.haptics}
                onChange={(haptics) => changeSettings({ haptics })}
              />
            </ControlRow>
          </ListCard>
        </Section>
        <DataSection />
        <Card>
          <ListRow
            leading={<IconTile icon={Info} tone="primary" />}
            title={t('about.title')}
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </ScrollContent>
    </TabScreen>
  );
}
