import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Dog } from '@/lib/db/schema';

import { DogAvatarStack } from './DogAvatar';

interface DogMenuButtonProps {
  dogs: readonly Dog[];
  label: string;
  onPress(): void;
}

/** The header's avatar, which opens a sheet to choose a dog. */
export function DogMenuButton({ dogs, label, onPress }: DogMenuButtonProps) {
  return (
    <Touchable aria-label={label} className="flex-row items-center gap-1 pl-1.5" onPress={onPress}>
      <DogAvatarStack dogs={dogs} size={dogs.length > 1 ? 30 : 40} />
      <Icon icon={ChevronDown} color="muted-foreground" size={16} />
    </Touchable>
  );
}
