import { ConfirmDialog } from '@/components/ui/Dialog';
import type { Dog } from '@/lib/db/schema';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { getSound } from '@/lib/sounds/catalog';

/** Offers the new default to a dog that would otherwise keep its own sound. */
export function SwitchDogSoundDialog({ dog, onClose }: { dog: Dog; onClose(): void }) {
  const { dogStore } = useStores();
  const { t } = useLocale();
  const sound = t(getSound(useSettings().globalDefaultSoundId).nameKey);
  const ownSound = t(getSound(dog.defaultSoundId).nameKey);
  return (
    <ConfirmDialog
      title={t('sounds.switchTitle', { name: dog.name })}
      message={t('sounds.switchMessage', { name: dog.name, sound, ownSound })}
      confirmLabel={t('sounds.switch')}
      cancelLabel={t('sounds.keepOwn', { sound: ownSound })}
      onConfirm={() =>
        dogStore.getState().updateDogPreferences(dog.id, { defaultSoundId: undefined })
      }
      onClose={onClose}
    />
  );
}
