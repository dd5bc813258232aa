export const composer = {
  placeholders: { reply: 'اكتب رسالة', edit: 'اكتب رسالة', note: 'ملاحظة لفريقك' },
  submitLabels: { reply: 'إرسال', edit: 'حفظ التعديل', note: 'إضافة الملاحظة' },

  replyingTo: 'رد على {{name, isolate}}',
  cancelReply: 'إلغاء الرد',
  editing: 'تعديل الرسالة',
  cancelEdit: 'إلغاء التعديل',
  note: 'ملاحظة داخلية',
  noteHint: 'لا تظهر للعميل. الرمز @ للإشارة إلى زميل.',
  closeNote: 'إغلاق الملاحظة الداخلية',

  handledBy: 'هذه المحادثة لدى {{name, isolate}}',
  handledByBot: 'البوت يعمل، وسيتوقف عند إرسال ردك.',
  tooLong: 'النص أطول من المسموح. يمكن اختصاره أو تقسيمه.',
  saveFailed: 'تعذّر حفظ الرسالة على هاتفك. يرجى إخلاء بعض المساحة والمحاولة مجددًا.',

  savedReplies: {
    title: 'الردود المحفوظة',
    noMatch: 'لا يوجد رد محفوظ يطابق «{{query, isolate}}».',
    empty: 'لا ردود محفوظة بعد. يمكن للمدير إضافتها من لوحة الإدارة.',
  },

  restrictions: {
    blockedTitle: 'جهة الاتصال هذه محظورة',
    blockedMessage: 'يلزم إلغاء الحظر لمراسلة {{name, isolate}}. تبقى الرسائل الواردة محفوظة هنا.',
    unblock: 'إلغاء الحظر',
    inactiveTitle: 'هذه القناة متوقفة',
    inactiveMessage: 'ما زالت الرسائل تصل، ويمكن الرد بعد أن يفعّل المدير القناة.',
    templateTitle: 'انتهت مهلة الرد (24 ساعة)',
    templateMessage: 'يمكنك إرسال قالب معتمد، وتعود الكتابة الحرة عند وصول رد من {{name, isolate}}.',
    firstMessageTitle: 'تبدأ المحادثة بقالب',
    firstMessageMessage: 'الرسالة الأولى تكون قالبًا معتمدًا، وتتاح الكتابة الحرة عند وصول رد من {{name, isolate}}.',
    closedTitle: 'انتهت مهلة الرد',
    closedMessage: 'يمكنك الرد على هذه القناة عند وصول رسالة جديدة من {{name, isolate}}.',
    savedDraft: 'مسودتك محفوظة',
  },
};
