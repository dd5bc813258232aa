import type { Language } from '@inbox/domain';

const englishTexts = {
  subtitle: 'Ask us anything',
  close: 'Close chat',
  welcomeTitle: 'How can we help?',
  welcomeMessage: 'Send us a message and we’ll reply right here.',
  name: 'Name (optional)',
  email: 'Email (optional)',
  invalidEmail: 'Check the email address, or leave it empty.',
  conversation: 'Conversation',
  loading: 'Loading the conversation',
  loadOlder: 'Show earlier messages',
  composer: 'Write a message',
  attach: 'Attach a file',
  send: 'Send',
  tooLong: 'This message is too long. Send it in parts.',
  bot: 'Bot',
  edited: 'Edited',
  typing: 'Typing',
  attachment: 'Attachment',
  resend: 'Resend',
  remove: 'Remove',
  status: { sending: 'Sending', delivered: 'Delivered', read: 'Read' },
  connection: {
    offline: 'No connection. We’ll send your messages when it’s back.',
    unavailable: 'Chat isn’t available right now. Please try again later.',
  },
  failure: {
    file_empty: 'This file is empty.',
    file_too_large: 'Files can be up to 16 MB.',
    file_not_supported: 'This file can’t be sent.',
    rate_limited: 'Too many messages. Wait a moment.',
    rejected: 'Not sent.',
  },
};

export type PanelTexts = typeof englishTexts;

const arabicTexts: PanelTexts = {
  subtitle: 'يسعدنا الرد على أسئلتك',
  close: 'إغلاق الدردشة',
  welcomeTitle: 'كيف يمكننا مساعدتك؟',
  welcomeMessage: 'بانتظار رسالتك، وسيصلك ردّنا هنا.',
  name: 'الاسم (اختياري)',
  email: 'البريد الإلكتروني (اختياري)',
  invalidEmail: 'يُرجى التحقق من البريد الإلكتروني أو تركه فارغًا.',
  conversation: 'المحادثة',
  loading: 'جارٍ تحميل المحادثة',
  loadOlder: 'عرض الرسائل السابقة',
  composer: 'اكتب رسالة',
  attach: 'إرفاق ملف',
  send: 'إرسال',
  tooLong: 'الرسالة طويلة جدًا. يُرجى إرسالها على أجزاء.',
  bot: 'البوت',
  edited: 'معدّلة',
  typing: 'جارٍ الكتابة',
  attachment: 'مرفق',
  resend: 'إعادة الإرسال',
  remove: 'إزالة',
  status: { sending: 'جارٍ الإرسال', delivered: 'تم التسليم', read: 'تمت القراءة' },
  connection: {
    offline: 'لا يوجد اتصال. سنرسل رسائلك فور عودته.',
    unavailable: 'الدردشة غير متاحة حاليًا. يُرجى المحاولة لاحقًا.',
  },
  failure: {
    file_empty: 'هذا الملف فارغ.',
    file_too_large: 'الحد الأقصى لحجم الملف 16 ميغابايت.',
    file_not_supported: 'لا يمكن إرسال هذا الملف.',
    rate_limited: 'رسائل كثيرة. يُرجى الانتظار قليلًا.',
    rejected: 'لم تُرسل.',
  },
};

export const panelTexts: Record<Language, PanelTexts> = { en: englishTexts, ar: arabicTexts };
