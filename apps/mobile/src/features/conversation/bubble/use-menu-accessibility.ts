import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import type { ThreadMessage } from '../thread/thread-message';

/**
 * Offers the message menu to screen readers on one `element`. An accessible view hides its children, so a bubble that
 * can contain controls offers the menu on its footer.
 */
export function useMenuAccessibility(
  element: 'bubble' | 'footer',
  { kind, content, origin, replyTo }: ThreadMessage,
  openMenu: () => void,
): AccessibilityProps {
  const { t } = useTranslation('conversation');
  const isTextOnly = kind === 'note' || (kind === 'text' && !content && !origin && !replyTo);
  const menuElement = isTextOnly ? 'bubble' : 'footer';

  if (element !== menuElement) {
    return { accessible: false };
  }
  return {
    accessible: true,
    accessibilityActions: [{ name: 'longpress', label: t('message.options') }],
    onAccessibilityAction: openMenu,
  };
}
