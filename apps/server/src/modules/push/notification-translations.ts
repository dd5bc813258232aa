import { isolateText, type Language, type MessageKind, type NotificationType } from '@inbox/domain';

interface NotificationTranslations {
  test: { title: string; body: string };
  headlines: Record<Exclude<NotificationType, 'new_message'>, (actorName: string | null) => string>;
  /** Shown in place of a message that has no text. */
  kindLabels: Record<MessageKind, string>;
}

export const notificationTranslations: Record<Language, NotificationTranslations> = {
  en: {
    test: { title: 'Notifications are working', body: 'New messages and assignments will appear like this.' },
    headlines: {
      assigned: (actorName) =>
        actorName === null ? 'Assigned to you' : `${actorName} assigned this conversation to you`,
      mention: (actorName) => (actorName === null ? 'You were mentioned' : `${actorName} mentioned you`),
      send_failed: () => 'Your message wasn’t delivered',
      bot_handoff: () => 'The bot handed this conversation to the team',
      window_closing: () => 'Still waiting. Less than an hour left to reply',
      snooze_ended: () => 'Back in the inbox after a snooze',
    },
    kindLabels: {
      text: 'New message',
      image: '📷 Photo',
      video: '🎥 Video',
      document: '📄 Document',
      voice: '🎤 Voice message',
      audio: '🎵 Audio',
      sticker: 'Sticker',
      location: '📍 Location',
      contact_card: '👤 Contact card',
      order: '🛒 Order',
      template: 'Template',
      note: 'Private note',
      system: 'Conversation update',
      unsupported: 'New message',
    },
  },
  ar: {
    test: { title: 'الإشعارات تعمل', body: 'هكذا ستظهر الرسائل الجديدة والمحادثات المسندة إليك.' },
    headlines: {
      assigned: (actorName) =>
        actorName === null ? 'أُسندت إليك المحادثة' : `أُسندت إليك المحادثة من ${isolateText(actorName)}`,
      mention: (actorName) => (actorName === null ? 'تمت الإشارة إليك' : `إشارة إليك من ${isolateText(actorName)}`),
      send_failed: () => 'تعذّر تسليم رسالتك',
      bot_handoff: () => 'حوّل البوت المحادثة إلى الفريق',
      window_closing: () => 'المحادثة بانتظار رد، وبقي أقل من ساعة من مهلة الرد',
      snooze_ended: () => 'انتهى التأجيل وعادت المحادثة إلى الوارد',
    },
    kindLabels: {
      text: 'رسالة جديدة',
      image: '📷 صورة',
      video: '🎥 فيديو',
      document: '📄 مستند',
      voice: '🎤 رسالة صوتية',
      audio: '🎵 مقطع صوتي',
      sticker: 'ملصق',
      location: '📍 موقع',
      contact_card: '👤 جهة اتصال',
      order: '🛒 طلب',
      template: 'قالب',
      note: 'ملاحظة داخلية',
      system: 'تحديث في المحادثة',
      unsupported: 'رسالة جديدة',
    },
  },
};
