import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '../../ui/feedback/empty-state';
import { OverflowScrollView } from '../../ui/layout/overflow-scroll-view';
import { Screen } from '../../ui/layout/screen';
import { UiProvider } from '../../ui/ui-provider';

/** Has its own providers and does not read the store, because either can be what failed. */
export function CrashScreen({ retry }: { retry: () => unknown }): ReactNode {
  const { t } = useTranslation(['errors', 'common']);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SafeAreaProvider>
      <UiProvider colorScheme={colorScheme}>
        <Screen>
          <OverflowScrollView>
            <EmptyState
              icon={TriangleAlert}
              tone="danger"
              title={t('crash.title')}
              message={t('crash.message')}
              action={{ label: t('common:retry'), onPress: retry }}
            />
          </OverflowScrollView>
        </Screen>
      </UiProvider>
    </SafeAreaProvider>
  );
}
