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

  handledBy: 'هذه المحادثة مسندة إلى {{name, isolate}}',
  handledByBot: 'البوت يعمل، وسيتوقف عند إرسال ردك.',
  tooLong: 'النص طويل جدًا. يمكن اختصاره أو تقسيمه.',
  saveFailed: 'تعذّر حفظ الرسالة على هاتفك. يُرجى توفير مساحة تخزين والمحاولة مجددًا.',

  savedReplies: {
    title: 'الردود المحفوظة',
    noMatch: 'لا يوجد رد محفوظ يطابق «{{query, isolate}}».',
    empty: 'لا توجد ردود محفوظة بعد. يمكن للمدير إضافتها من لوحة الإدارة.',
  },

  shortNote: 'ملاحظة',
  unblock: 'إلغاء الحظر',
  savedDraft: 'مسودتك محفوظة: {{draft, isolate}}',
  restrictions: {
    contact_blocked: {
      title: 'جهة الاتصال هذه محظورة',
      message: 'يلزم إلغاء الحظر لمراسلة {{name, isolate}}. تبقى الرسائل الواردة محفوظة.',
    },
    channel_inactive: {
      title: 'هذه القناة معطّلة',
      message: 'ما زالت الرسائل تصل، ويمكن الرد بعد أن يفعّل المدير القناة.',
    },
    window_closed: {
      title: 'انتهت مهلة الرد',
      message: 'يمكنك الرد عند وصول رسالة جديدة من {{name, isolate}}.',
    },
    template_required: {
      title: 'انتهت مهلة الرد (24 ساعة)',
      message: 'يمكنك إرسال قالب معتمد، وتعود الكتابة الحرة عند وصول رد من {{name, isolate}}.',
    },
    first_message: {
      title: 'القوالب فقط حاليًا',
      message: 'تبدأ محادثات واتساب بقالب معتمد، وتتاح الكتابة الحرة عند وصول رد من {{name, isolate}}.',
    },
  },
};
