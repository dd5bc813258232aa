import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SHEET_PADDING } from '../../../ui/sheets/sheet-parts';
import { createThemedStyles } from '../../../ui/theme/theme';

/** Three and a half rows, so that a partly visible row shows that the list scrolls. */
const MAX_HEIGHT = 204;

export function SuggestionPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.panel} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 0,
    maxHeight: MAX_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: SHEET_PADDING },
}));
