import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves room for the error under the focused field. */
const FIELD_CLEARANCE = 44;

/** Keeps the focused field and the `footer` with its button above the keyboard. */
export function FormContent({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-4 p-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
        <View
          className="gap-2 border-t border-border bg-background px-4 py-3"
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}
