import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { useIsNarrowScreen } from '@/lib/hooks/useScreenSize';
import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2';

interface RowContentProps {
  leading?: ReactNode;
  title: string;
  badge?: ReactNode;
  subtitle?: string;
  /** A value or a small picture at the end of the row. */
  figure?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({ leading, title, badge, subtitle, figure, isDestructive }: RowContentProps) {
  // With little room, the figure joins the title's line and leaves the subtitle the full width.
  const isNarrow = useIsNarrowScreen();
  return (
    <>
      {leading}
      <View className="shrink grow">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text
            variant="label"
            className={cn(
              'max-w-full shrink',
              isDestructive ? 'text-destructive' : 'text-foreground',
            )}
          >
            {title}
          </Text>
          {badge}
          {isNarrow && <View className="ml-auto">{figure}</View>}
        </View>
        {subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {!isNarrow && figure && <View>{figure}</View>}
    </>
  );
}

interface ListRowProps extends RowContentProps, Omit<PressableProps, 'children'> {
  /** The current value of the setting that the row opens. */
  value?: string;
  /** A chevron unless the row is destructive. Null removes it. */
  trailing?: ReactNode;
}

/** A row that opens a screen or runs an action. */
export function ListRow({
  leading,
  title,
  badge,
  subtitle,
  value,
  figure = value && <Text variant="secondary">{value}</Text>,
  isDestructive,
  trailing = !isDestructive && <Icon icon={ChevronRight} color="muted-foreground" size={18} />,
  className,
  ...props
}: ListRowProps) {
  return (
    <Touchable className={cn(ROW_CLASS_NAME, className)} {...props}>
      <RowContent {...{ leading, title, badge, subtitle, figure, isDestructive }} />
      {trailing}
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function OptionRow({ isSelected, role = 'radio', ...props }: OptionRowProps) {
  return (
    <ListRow
      role={role}
      aria-label={props.title}
      aria-checked={isSelected}

      trailing={
        <View
          className={cn(
            'size-6 items-center justify-center border-2',
            role === 'radio' ? 'rounded-full' : 'rounded-lg',
            isSelected ? 'border-primary-fill bg-primary-fill' : 'border-input bg-transparent',
          )}
        >
          {isSelected && <Icon icon={Check} color="on-fill" size={15} />}
        </View>
      }
      {...props}
    />
  );
}

/** A row that holds its own control, which moves to a second line when it does not fit. */
export function ControlRow({ children, ...content }: RowContentProps & { children: ReactNode }) {
  return (
    <View className={cn(ROW_CLASS_NAME, 'flex-wrap content-center gap-y-0 py-1.5')}>
      <View className="min-h-12 shrink grow basis-[120px] flex-row items-center gap-3">
        <RowContent {...content} />
      </View>
      {children}
    </View>
  );
}
