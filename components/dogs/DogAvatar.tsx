import { useState } from 'react';
import { Image, View } from 'react-native';

import type { Dog } from '@/lib/db/schema';
import { useStores } from '@/lib/hooks/useStores';
import { getColourTag } from '@/lib/theme/colourTags';

import { Mascot } from './Mascot';

const MAX_STACKED_AVATAR_COUNT = 3;

interface AvatarProps {
  colour: string;
  imageUri: string | undefined;
  size: number;
}

/** Shows the mascot when there is no photo, and when the photo's file is missing. */
export function Avatar({ colour, imageUri, size }: AvatarProps) {
  const [failedUri, setFailedUri] = useState<string>();
  const colourTag = getColourTag(colour);
  const ringWidth = size < 48 ? 1.5 : 2;
  const innerSize = size - 4 * ringWidth;
  const innerStyle = { width: innerSize, height: innerSize };
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-card"
      style={{ width: size, height: size, borderWidth: ringWidth, borderColor: colourTag.tag }}
    >
      <View className="overflow-hidden rounded-full" style={innerStyle}>
        {imageUri && imageUri !== failedUri ? (
          <Image
            source={{ uri: imageUri }}
            style={innerStyle}
            onError={() => setFailedUri(imageUri)}
          />
        ) : (
          <>
            <View
              className="absolute inset-0 opacity-20"
              style={{ backgroundColor: colourTag.tag }}
            />
            <Mascot size={innerSize} colourTag={colourTag} />
          </>
        )}
      </View>
    </View>
  );
}

export function DogAvatar({ dog, size }: { dog: Dog; size: number }) {
  const { photos } = useStores().services;
  const imageUri = dog.photoUri && photos.getPhotoUri(dog.photoUri);
  return <Avatar colour={dog.colour} imageUri={imageUri} size={size} />;
}

export function DogAvatarStack({ dogs, size }: { dogs: readonly Dog[]; size: number }) {
  return (
    <View className="flex-row">
      {dogs.slice(0, MAX_STACKED_AVATAR_COUNT).map((dog, dogIndex) => (
        <View key={dog.id} style={{ marginLeft: dogIndex > 0 ? -size * 0.45 : 0 }}>
          <DogAvatar dog={dog} size={size} />
        </View>
      ))}
    </View>
  );
}
