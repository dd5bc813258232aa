import type * as english from '../en/common';

export const common: typeof english.common = {
  save: 'حفظ',
  saved: 'تم حفظ التغييرات',
  cancel: 'إلغاء',
  close: 'إغلاق',
  continue: 'متابعة',
  retry: 'إعادة المحاولة',
  edit: 'تعديل',
  delete: 'حذف',
  deleteTitle: 'حذف «{{name, isolate}}»؟',
  copy: 'نسخ: {{label}}',
  copied: 'تم النسخ',
  toggleVisibility: 'إظهار النص أو إخفاؤه',
  choose: 'اختيار…',
  noOptions: 'لا توجد نتائج',
  none: 'لا يوجد',
  name: 'الاسم',
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  status: 'الحالة',
  settings: 'الإعدادات',
  preview: 'معاينة',
  actions: 'الإجراءات',
  rowActions: 'إجراءات {{name}}',
  loading: 'جارٍ التحميل',
  loadFailed: 'تعذّر التحميل',
};

export const validation: typeof english.validation = {
  required: 'هذا الحقل مطلوب.',
  invalid: 'يُرجى التحقق من هذه القيمة.',
  email: 'يُرجى إدخال بريد إلكتروني مثل name@example.com.',
  tooShort: 'الحد الأدنى لعدد الأحرف هو {{limit}}.',
  tooLong: 'الحد الأقصى لعدد الأحرف هو {{limit, integer}}.',
  tooLarge: 'الحد الأقصى هو {{limit, integer}}.',
};

export const navigation: typeof english.navigation = {
  menu: 'القائمة',
  workspaces: 'مساحات العمل',
  signOut: 'تسجيل الخروج',
  themes: { auto: 'مظهر النظام', light: 'فاتح', dark: 'داكن' },
  notFound: 'الصفحة غير موجودة',
  notFoundMessage: 'ربما حُذفت، أو أنها تتبع مساحة عمل أخرى.',
  goToStart: 'الانتقال إلى الصفحة الرئيسية',
  leaveTitle: 'مغادرة هذه الصفحة؟',
  leave: 'مغادرة',
  unsavedChanges: 'لم تُحفظ تعديلاتك.',
};

export const contactFields: typeof english.contactFields = {
  id: 'معرّف جهة الاتصال',
  name: 'الاسم',
  first_name: 'الاسم الأول',
  last_name: 'اسم العائلة',
  phone: 'رقم الهاتف',
  email: 'البريد الإلكتروني',
  tags: 'الوسوم',
  blocked: 'الحظر',
};
