import type { LucideIcon } from 'lucide-react-native';
import type { PressableProps } from 'react-native';

import type { ColorName } from '@/lib/theme/palette';
import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 22,
  isFilled,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={cn(
        'items-center justify-center',
        props.disabled ? 'opacity-30' : 'opacity-100',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
    </Touchable>
  );
}
