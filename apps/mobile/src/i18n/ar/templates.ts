export const templates = {
  title: 'إرسال قالب',
  search: 'البحث في القوالب',
  noMatch: 'لا يوجد قالب معتمد يطابق هذا البحث.',
  searchForMore: 'يمكن الوصول إلى بقية القوالب بالبحث.',
  emptyTitle: 'لا توجد قوالب معتمدة',
  emptyMessage: 'تظهر القوالب هنا بعد أن تعتمدها Meta. يمكن للمدير إضافة قالب جديد.',
  preview: 'معاينة',
  incomplete: 'يلزم إكمال كل الحقول لإرسال هذا القالب.',

  categories: { utility: 'خدمي', marketing: 'تسويقي', authentication: 'مصادقة' },
  languages: { ar: 'العربية', en: 'الإنجليزية' },

  variables: {
    position: 'الحقل {{position}}',
    header: 'العنوان',
    namedHeader: '{{name, isolate}} (في عنوان الرسالة)',
    button: 'رابط زر «{{name, isolate}}»',
  },

  valueErrors: {
    empty: 'هذا الحقل مطلوب.',
    too_long: 'الحد الأقصى 1,024 حرفًا.',
    invalid_whitespace: 'يُرجى إزالة فواصل الأسطر والمسافات المتتالية.',
    rendered_text_too_long: 'تصبح الرسالة أطول من المسموح. يُرجى الاختصار.',
  },
};
