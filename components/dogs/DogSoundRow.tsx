import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Dog } from '@/lib/db/schema';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { getSoundChoice } from '@/lib/sounds/soundChoice';

export function DogSoundRow({ dog }: { dog: Dog }) {
  const { t } = useLocale();
  const { sound } = getSoundChoice(useSettings(), dog);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={AudioLines} tone="primary" />}
        title={t('profile.sound')}
        value={t(sound.nameKey)}
        onPress={() => router.navigate(`/sounds?dogId=${dog.id}`)}
      />
    </Card>
  );
}
