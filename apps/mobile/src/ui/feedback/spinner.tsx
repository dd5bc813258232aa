import type { ColorRole } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from '../theme/theme';

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ColorRole;
}

export function Spinner({ color = 'textTertiary', ...props }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} {...props} />;
}
