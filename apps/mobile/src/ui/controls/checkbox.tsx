import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../display/icon';
import { createThemedStyles } from '../theme/theme';

/** An indicator: the row around it handles the press and carries the role. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  checked: { backgroundColor: colors.accent },
  unchecked: { borderWidth: 1.5, borderColor: colors.textTertiary, opacity: 0.7 },
}));
