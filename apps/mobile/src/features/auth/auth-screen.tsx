import { spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormFields } from '../../ui/forms/form-fields';
import { NavigationHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text/text';

/** Keeps an error banner and the submit button visible between the focused field and the keyboard. */
const KEYBOARD_OFFSET = 150;

interface AuthScreenProps {
  header?: ReactNode;
  illustration: ReactNode;
  title: string;
  description: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of sign-in and of each step of a password reset or an invitation. */
export function AuthScreen({
  header = <NavigationHeader />,
  illustration,
  title,
  description,
  footer,
  children,
}: AuthScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {illustration}
        <View style={styles.heading}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="textSecondary">{description}</Text>
        </View>
        <FormFields>{children}</FormFields>
        <View style={styles.footer}>{footer}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.xxl },
  heading: { gap: 6, marginVertical: spacing.xxl },
  footer: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.lg },
});
