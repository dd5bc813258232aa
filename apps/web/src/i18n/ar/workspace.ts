import type * as english from '../en/workspace';

export const setup: typeof english.setup = {
  title: 'خطوات البدء',
  description: 'خطوات قليلة ويصبح فريقك جاهزًا للرد على العملاء.',
  progress: 'اكتمل {{doneCount}} من {{totalCount}}',
  done: 'تم',
  tasks: {
    channel: { title: 'ربط قناة', description: 'دردشة الموقع هي الأسرع، إذ يكفيها سطر واحد في موقعك.' },
    message: { title: 'استلام أول رسالة', description: 'رسالة تجريبية إلى قناتك تؤكد أن الربط يعمل.' },
    team: { title: 'إضافة الفريق', description: 'يردّ أعضاء الفريق على العملاء من تطبيق الهاتف.' },
    savedReply: { title: 'حفظ رد', description: 'للإجابة عن الأسئلة المتكررة بلمستين.' },
    flow: { title: 'إنشاء مسار', description: 'ليرحّب البوت بالعملاء ويجمع بياناتهم.' },
  },
};

export const workspace: typeof english.workspace = {
  title: 'مساحة العمل',
  description: 'بيانات نشاطك التجاري وما يمكن للموظفين رؤيته.',
  name: 'اسم النشاط التجاري',
  nameHint: 'يظهر لفريقك ولزوار موقعك.',
  country: 'الدولة',
  countryHint: 'تُستخدم لأرقام الهاتف المكتوبة دون رمز الدولة.',
  visibility: 'ما يراه الموظفون',
  visibilities: {
    all: { title: 'كل المحادثات', description: 'يرى الجميع المسؤول عن كل محادثة ويمكنهم المساعدة فيها.' },
    own_and_unassigned: {
      title: 'محادثاتهم والمحادثات غير المسندة',
      description: 'يبقى بإمكان المديرين رؤية كل المحادثات.',
    },
  },
};

export const server: typeof english.server = {
  title: 'الخادم',
  description: 'يمكن لمن يدير خادمك تفعيل هذه الخدمات.',
  address: 'عنوان الخادم لتطبيق الهاتف',
  on: 'مفعّلة',
  off: 'متوقفة',
  features: {
    mail: {
      title: 'خدمة البريد الإلكتروني',
      disabled: 'لا تُرسل الدعوات ولا رموز إعادة تعيين كلمة المرور قبل ضبط SMTP_URL.',
    },
    androidPush: {
      title: 'إشعارات أندرويد',
      disabled: 'لا تصل الإشعارات إلى هواتف أندرويد قبل ضبط FCM_SERVICE_ACCOUNT_FILE.',
    },
    iosPush: { title: 'إشعارات آيفون', disabled: 'لا تصل الإشعارات إلى هواتف آيفون قبل ضبط APNS_KEY_FILE.' },
    mediaConversion: {
      title: 'خدمة تحويل الصوت والفيديو',
      disabled: 'قد لا تعمل بعض الرسائل الصوتية ومقاطع الفيديو قبل تثبيت ffmpeg.',
    },
  },
};
