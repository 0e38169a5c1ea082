import { Chip } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/ListRow';
import type { Dog } from '@/lib/db/schema';

import { DogAvatar } from './DogAvatar';

interface DogChoiceProps {
  dog: Dog;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function DogChip({ dog, role = 'radio', ...props }: DogChoiceProps) {
  return (
    <Chip role={role} label={dog.name} leading={<DogAvatar dog={dog} size={28} />} {...props} />
  );
}

export function DogOptionRow({ dog, ...props }: DogChoiceProps) {
  return <OptionRow title={dog.name} leading={<DogAvatar dog={dog} size={44} />} {...props} />;
}
