export const launcherTexts = {
  en: { label: 'Chat with us', unread: 'Unread messages' },
  ar: { label: 'تحدث معنا', unread: 'الرسائل غير المقروءة' },
};
