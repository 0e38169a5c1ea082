import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/lib/hooks/useSettings';

const RATINGS = [1, 2, 3, 4, 5] as const;

export function RatingStars({ rating }: { rating: number }) {
  return (
    <View className="flex-row">
      {RATINGS.map((value) => (
        <Icon
          key={value}
          icon={Star}
          size={15}
          color={value <= rating ? 'star' : 'input'}
          isFilled={value <= rating}
        />
      ))}
    </View>
  );
}

interface RatingInputProps {
  rating: number | undefined;
  /** A tap on the chosen star clears the rating. */
  onChange(rating: number | undefined): void;
}

export function RatingInput({ rating, onChange }: RatingInputProps) {
  const { t } = useLocale();
  const level = RATINGS.find((value) => value === rating);
  return (
    <View className="items-center">
      <Text variant="label">{t('rating.question')}</Text>
      <View role="radiogroup" aria-label={t('rating.label')} className="flex-row">
        {RATINGS.map((value) => {
          const isFilled = value <= (rating ?? 0);
          return (
            <IconButton
              key={value}
              role="radio"
              aria-checked={value === rating}
              icon={Star}
              iconSize={38}
              label={t('rating.value', { rating: value })}
              color={isFilled ? 'star' : 'input'}
              isFilled={isFilled}
              className="size-[52px]"
              onPress={() => onChange(value === rating ? undefined : value)}
            />
          );
        })}
      </View>
      <Text variant="secondary">{t(level ? `rating.levels.${level}` : 'rating.none')}</Text>
    </View>
  );
}
