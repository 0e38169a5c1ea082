import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { MAX_NOTE_LENGTH } from '@/lib/db/schema';
import { useLocale } from '@/lib/hooks/useSettings';

interface NoteInputProps {
  note: string;
  error?: string;
  onChange(note: string): void;
}

export function NoteInput({ note, error, onChange }: NoteInputProps) {
  const { t } = useLocale();
  return (
    <Field error={error}>
      <View>
        <Input
          multiline
          aria-label={t('note.label')}
          placeholder={t('note.placeholder')}
          hasError={error !== undefined}
          // A restored note can be longer, and the native limit would cut it without a word.
          maxLength={Math.max(MAX_NOTE_LENGTH, note.length)}
          textAlignVertical="top"
          className="mb-6 max-h-40 min-h-[60px] pb-1"
          value={note}
          onChangeText={onChange}
        />
        <Text
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="absolute bottom-1.5 right-3 text-xs text-muted-foreground"
        >
          {t('common.characterCount', { length: note.length, max: MAX_NOTE_LENGTH })}
        </Text>
      </View>
    </Field>
  );
}
