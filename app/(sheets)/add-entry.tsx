import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Footprints from 'lucide-react-native/icons/footprints';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/lib/hooks/useSettings';

export default function AddEntrySheet() {
  const { t } = useLocale();
  return (
    <Sheet title={t('history.addTitle')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={CircleDot} tone="primary" isLarge />}
          title={t('history.addSession')}
          subtitle={t('history.addSessionHint')}
          onPress={() => router.replace('/entry/new-session')}
        />
        <ListRow
          leading={<IconTile icon={Footprints} tone="walk" isLarge />}
          title={t('history.addWalk')}
          subtitle={t('history.addWalkHint')}
          onPress={() => router.replace('/entry/new-walk')}
        />
      </ListCard>
    </Sheet>
  );
}
