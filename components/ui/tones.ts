import type { ColorName } from '@/lib/theme/palette';

export type Tone = 'primary' | 'walk' | 'streak' | 'destructive' | 'neutral';

/** Class names are written out in full, because Tailwind finds them by scanning the source. */
export const TONES: Record<Tone, { color: ColorName; background: string; text: string }> = {
  primary: { color: 'primary', background: 'bg-primary-muted', text: 'text-primary' },
  walk: { color: 'walk', background: 'bg-walk-muted', text: 'text-walk' },
  streak: { color: 'streak', background: 'bg-streak-muted', text: 'text-streak' },
  destructive: {
    color: 'destructive',
    background: 'bg-destructive-muted',
    text: 'text-destructive',
  },
  neutral: { color: 'muted-foreground', background: 'bg-muted', text: 'text-muted-foreground' },
};
