import type * as english from '../en/content';

export const templates: typeof english.templates = {
  title: 'القوالب',
  description: 'رسائل واتساب معتمدة يمكن لفريقك إرسالها بعد انتهاء مهلة الرد.',
  sync: 'مزامنة من Meta',
  synced: 'تم تحديث القوالب',
  noChannel: 'القوالب تتطلب قناة واتساب',
  noChannelMessage: 'بعد ربط رقم واتساب تظهر قوالبه هنا.',
  openChannels: 'الانتقال إلى القنوات',
  empty: 'لا توجد قوالب بعد',
  emptyMessage: 'تُنشأ القوالب في مدير واتساب، ثم تظهر هنا بعد المزامنة.',
  statuses: {
    approved: 'معتمد',
    pending: 'قيد المراجعة',
    paused: 'موقوف مؤقتًا',
    rejected: 'مرفوض',
    unsupported: 'غير مدعوم',
    unavailable: 'غير متاح',
  },
  categories: { utility: 'خدمي', marketing: 'تسويقي', authentication: 'مصادقة', other: 'فئة أخرى' },
  headerFormats: { image: 'صورة', video: 'فيديو', document: 'مستند' },
};

export const savedReplies: typeof english.savedReplies = {
  title: 'الردود المحفوظة',
  description: 'يدرجها فريقك بكتابة / في المحادثة.',
  add: 'رد محفوظ جديد',
  edit: 'تعديل الرد المحفوظ',
  empty: 'لا توجد ردود محفوظة بعد',
  emptyMessage: 'يمكنك البدء بأكثر ما يسأل عنه العملاء: ساعات العمل ومدة التوصيل والاسترجاع.',
  shortcut: 'الاختصار',
  noSpaces: 'يُرجى استخدام كلمة واحدة دون مسافات.',
  body: 'نص الرد',
  variables: { contact: 'اسم العميل', agent: 'اسم الموظف' },
  sampleContactName: 'ليلى حداد',
  deleteMessage: 'لن يتمكن فريقك من إدراجه. لا تتغير الرسائل التي أُرسلت من قبل.',
};

export const tags: typeof english.tags = {
  title: 'الوسوم',
  description: 'تصنيفات يضيفها فريقك والبوت إلى جهات الاتصال.',
  add: 'وسم جديد',
  edit: 'تعديل الوسم',
  empty: 'لا توجد وسوم بعد',
  emptyMessage: 'وسوم مثل «عميل مميز» أو «جملة» تعرّف فريقك بالعميل بنظرة سريعة.',
  noSeparators: 'لا يمكن أن يحتوي الوسم على فواصل أو خطوط عمودية.',
  color: 'اللون',
  colors: {
    orange: 'برتقالي',
    blue: 'أزرق',
    green: 'أخضر',
    purple: 'بنفسجي',
    yellow: 'أصفر',
    teal: 'فيروزي',
    pink: 'وردي',
  },
  deleteMessage: 'سيُزال الوسم من كل جهات الاتصال ولن تضيفه المسارات. لا يمكن التراجع عن الحذف.',
};

export const customFields: typeof english.customFields = {
  title: 'الحقول المخصصة',
  description: 'بيانات إضافية تظهر في بطاقة كل جهة اتصال.',
  add: 'حقل جديد',
  edit: 'تعديل الحقل',
  empty: 'لا توجد حقول مخصصة بعد',
  emptyMessage: 'لحفظ ما يهم نشاطك، مثل المدينة أو رقم الطلب.',
  type: 'النوع',
  typeHint: 'لا يمكن تغييره لاحقًا.',
  types: { text: 'نص', number: 'رقم', date: 'تاريخ', boolean: 'نعم أو لا', select: 'قائمة خيارات' },
  key: 'الاسم البرمجي',
  options: 'الخيارات',
  optionsHint: 'يُضاف كل خيار بالضغط على Enter.',
  deleteMessage: 'ستُمحى قيم الحقل من كل جهات الاتصال ولن تحفظ فيه المسارات شيئًا. لا يمكن التراجع عن الحذف.',
};

export const usage: typeof english.usage = {
  none: 'لا تستخدمه أي جهة اتصال ولا أي مسار.',
  contacts: 'جهات الاتصال المتأثرة: {{contactCount, integer}}',
  flows: 'المسارات المتأثرة: {{flowNames, list}}',
  channels: 'قنوات ستفقد مسارها الافتراضي: {{channelNames, list}}',
};
