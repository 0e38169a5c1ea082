import { View } from 'react-native';

import { ScrollContent, StackScreen } from '@/components/layout/Screen';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useSettings';
import licences from '@/lib/licences/licences.json';

export default function LicencesScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('about.licences')}>
      <ScrollContent>
        <ListCard>
          {licences.packages.map(({ name, licence, copyright }) => (
            <View key={name} accessible className="gap-0.5 px-3.5 py-2.5">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="label" className="shrink">
                  {name}
                </Text>
                <Text variant="secondary">{licence}</Text>
              </View>
              <Text className="text-xs text-muted-foreground">{copyright}</Text>
            </View>
          ))}
        </ListCard>
        {Object.entries(licences.texts).map(([licence, text]) => (
          <Section key={licence} title={licence}>
            <Text variant="secondary">{text}</Text>
          </Section>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
