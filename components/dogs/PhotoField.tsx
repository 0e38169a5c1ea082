import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { DogFormValues } from '@/lib/dogs/dogForms';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import type { PhotoService } from '@/lib/services/photos';

import { Avatar } from './DogAvatar';

function getImageUri(photo: DogFormValues['photo'], photos: PhotoService): string | undefined {
  if (photo === null) return undefined;
  if ('fileName' in photo) return photos.getPhotoUri(photo.fileName);
  return `data:image/jpeg;base64,${photo.jpegBase64}`;
}

export function PhotoField() {
  const { photos } = useStores().services;
  const { t } = useLocale();
  const { field } = useController<DogFormValues, 'photo'>({ name: 'photo' });
  const colour = useWatch<DogFormValues, 'colour'>({ name: 'colour' });
  const picking = useAsyncAction(async () => {
    const jpegBase64 = await photos.pickPhoto();
    if (jpegBase64) field.onChange({ jpegBase64 });
  });

  return (
    <View>
      <View className="items-center">
        <Avatar colour={colour} imageUri={getImageUri(field.value, photos)} size={108} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-3">
        <Button
          variant="link"
          label={t(field.value ? 'dogEditor.changePhoto' : 'dogEditor.addPhoto')}
          isPending={picking.isPending}
          onPress={() => picking.run()}
        />
        {field.value && (
          <Button
            variant="destructiveLink"
            label={t('dogEditor.removePhoto')}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {picking.hasFailed && <ErrorBanner message={t('errors.photoFailed')} />}
    </View>
  );
}
