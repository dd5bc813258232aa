export const conversationActions = {
  unknownMember: 'أحد الزملاء',

  assign: {
    title: 'إسناد إلى',
    search: 'البحث في الفريق',
    noMatch: 'لا أحد في الفريق بهذا الاسم.',
    openCount: 'المحادثات المفتوحة: {{formattedCount, isolate}}',
    noneOpen: 'لا محادثات مفتوحة',
    unassign: 'إلغاء الإسناد',
    addHandoverNote: 'إضافة ملاحظة',
    handoverNote: 'ملاحظة للمسؤول الجديد',
    handoverNoteHint: 'لا يراها إلا فريقك، وتُرسل عند اختيار المسؤول.',
    restricted: 'هذه المحادثة مسندة إلى {{name, isolate}}. إعادة إسنادها متاحة للمسؤول عنها أو للمدير فقط.',
    assigned: 'أُسندت المحادثة إلى {{name, isolate}}',
    unassigned: 'أُلغي إسناد المحادثة',
  },

  status: {
    title: 'الحالة',
    descriptions: {
      open: 'بانتظار إجراء من الفريق',
      pending: 'بانتظار رد العميل',
      resolved: 'منتهية حتى تصل رسالة جديدة',
      archived: 'مخفية من الوارد',
    },
    changed: {
      open: 'أُعيد فتح المحادثة',
      pending: 'تم تعليق المحادثة',
      resolved: 'تم حلّ المحادثة',
      archived: 'تمت أرشفة المحادثة',
    },
  },

  tracked: 'أصبحت المحادثة قيد المتابعة',
  untracked: 'أُلغيت متابعة المحادثة',

  snooze: {
    title: 'تأجيل',
    description: 'تختفي المحادثة من الوارد حتى الموعد، أو حتى تصل رسالة جديدة من العميل.',
    presets: { oneHour: 'بعد ساعة', threeHours: 'بعد 3 ساعات', tomorrow: 'صباح الغد', nextWeek: 'الأسبوع القادم' },
    custom: 'اختيار التاريخ والوقت',
    pastTime: 'يُرجى اختيار وقت لاحق.',
    snoozed: 'تم تأجيل المحادثة',
    unsnoozed: 'عادت المحادثة إلى الوارد',
  },

  flow: {
    title: 'تشغيل مسار',
    description: 'يرد البوت حتى ينتهي المسار أو يرد أحد أعضاء الفريق.',
    stepCount_zero: 'بلا خطوات',
    stepCount_one: 'خطوة واحدة',
    stepCount_two: 'خطوتان',
    stepCount_few: '{{count}} خطوات',
    stepCount_many: '{{count}} خطوة',
    stepCount_other: '{{count}} خطوة',
    emptyTitle: 'لا توجد مسارات بعد',
    emptyMessage: 'يمكن للمدير إنشاء المسارات من لوحة الإدارة.',
  },

  participants: {
    title: 'إضافة جهة اتصال إلى المحادثة',
    description: 'لربط شخص ذي صلة، مثل مستلم هدية. لن تصله أي رسائل.',
    search: 'البحث في جهات الاتصال',
    noMatch: 'لا توجد جهة اتصال أخرى مطابقة.',
    remove: 'إزالة {{name}} من المحادثة',
  },
};
