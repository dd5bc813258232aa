import type * as english from '../en/channels';

export const channels: typeof english.channels = {
  title: 'القنوات',
  description: 'القنوات التي يراسلك عملاؤك من خلالها.',
  connect: 'ربط قناة',
  empty: 'لا توجد قنوات بعد',
  emptyMessage: 'بعد ربط واتساب أو إنستغرام أو موقعك أو أي قناة أخرى، تصل رسائلها كلها إلى وارد واحد.',
  channel: 'القناة',
  lastMessage: 'آخر رسالة',
  lastError: 'آخر خطأ',
  botFlow: 'مسار البوت',
  never: 'لا يوجد',
  statuses: {
    connected: 'متصلة',
    waiting: 'بانتظار أول رسالة',
    unauthorized: 'انتهت صلاحية الرمز',
    restricted: 'مقيّدة',
    inactive: 'معطّلة',
  },
  notices: {
    unauthorized: 'يتعذّر إرسال الردود عبر {{name, isolate}} لأن رمز الوصول انتهت صلاحيته أو أُلغي.',
    restricted:
      'يتعذّر إرسال الردود عبر {{name, isolate}} لأن المزوّد قيّد الحساب. يُرجى معالجة ذلك لديه ثم اختبار الاتصال.',
  },
  updateToken: 'تحديث الرمز',
  openSettings: 'الربط والإعدادات',
  replaceCredentials: 'استبدال بيانات الاعتماد',
  activate: 'تفعيل',
  deactivate: 'تعطيل',
  deactivateTitle: 'تعطيل {{name, isolate}}؟',
  deactivateMessage: 'لن يتمكن الفريق ولا البوت من الرد عبرها. تُحفظ الرسائل الواردة، ويمكنك إعادة تفعيلها في أي وقت.',
  deactivateWebchatMessage:
    'ستختفي الدردشة من موقعك ولن يتمكن الفريق من الرد عبرها. تبقى محادثاتها، ويمكنك إعادة تفعيلها في أي وقت.',
  providerErrors: {
    channel_unauthorized: 'رُفضت بيانات الاعتماد. يُرجى استبدالها والمحاولة مجددًا.',
    channel_restricted: 'قيّد المزوّد هذا الحساب. يُرجى مراجعة حالته وأذوناته لديه.',
    provider_unavailable: 'لم يستجب المزوّد. يُرجى المحاولة بعد قليل.',
    provider_rejected: 'رفض المزوّد الطلب. يُرجى مراجعة معرّفات القناة وأذوناتها.',
  },
  types: {
    whatsapp: {
      name: 'واتساب',
      summary: 'رقم أعمال على Cloud API',
      requirements:
        'يلزم تطبيق Meta مضاف إليه واتساب، ورمز مستخدم نظام بالإذنين whatsapp_business_messaging وwhatsapp_business_management.',
    },
    messenger: {
      name: 'ماسنجر',
      summary: 'رسائل صفحتك على فيسبوك',
      requirements:
        'يلزم تطبيق Meta مضاف إليه ماسنجر، ورمز صفحة طويل الأجل بالأذونات pages_messaging وpages_manage_metadata وpages_read_engagement.',
    },
    instagram: {
      name: 'إنستغرام',
      summary: 'الرسائل الخاصة لحساب احترافي',
      requirements: 'يلزم تطبيق Meta مضاف إليه إنستغرام، ورمز وصول يملك إذن إدارة رسائل الحساب.',
    },
    webchat: {
      name: 'دردشة الموقع',
      summary: 'زر دردشة على موقعك',
      requirements: 'بعد تحديد المواقع التي تظهر فيها الدردشة، نعرض لك سطرًا واحدًا لإضافته إلى موقعك.',
    },
    telegram: {
      name: 'تيليجرام',
      summary: 'رسائل بوت تيليجرام الخاص بك',
      requirements: 'يلزم إنشاء بوت عبر BotFather في تيليجرام ولصق رمزه هنا.',
    },
    other: {
      name: 'قناة أخرى',
      summary: 'أي نظام عبر طلبات HTTP موقّعة',
      requirements: 'يوقّع نظامك وهذا الخادم طلباتهما بمفتاح سري مشترك لا يقل عن 16 حرفًا.',
    },
  },
};

export const channelForm: typeof english.channelForm = {
  name: 'اسم القناة',
  externalIds: { whatsapp: 'معرّف رقم الهاتف', messenger: 'معرّف الصفحة', instagram: 'معرّف حساب إنستغرام' },
  credentials: {
    accessToken: 'رمز الوصول',
    appSecret: 'المفتاح السري للتطبيق',
    businessAccountId: 'معرّف حساب واتساب للأعمال',
    botToken: 'رمز البوت',
    signingSecret: 'مفتاح التوقيع',
  },
  credentialsHint: 'لا تُعرض بيانات اعتماد {{name, isolate}} المحفوظة أبدًا. الحقل الفارغ يحتفظ بقيمته الحالية.',
  invalidCredential: 'يُرجى نسخ القيمة كاملة من جديد دون مسافات.',
  saveAndTest: 'حفظ واختبار',
  instagramLogin: 'مصدر رمز الوصول',
  instagramLogins: { facebook: 'تسجيل الدخول بفيسبوك', instagram: 'تسجيل الدخول بإنستغرام' },
  humanAgent: 'الرد خلال 7 أيام',
  humanAgentHint: 'يتطلب موافقة Meta على ميزة Human Agent لتطبيقك.',
  websites: 'المواقع',
  websitesHint: 'يُضاف كل موقع بالضغط على Enter. يُعدّ example.com وwww.example.com موقعين مختلفين.',
  invalidWebsite: 'يُرجى إدخال عناوين مثل shop.example.com.',
  callbackUrl: 'رابط الردود',
  callbackUrlHint: 'تُرسل ردود فريقك إلى هذا الرابط.',
  invalidUrl: 'يُرجى إدخال رابط كامل يبدأ بـ https.',
};

export const channelSetup: typeof english.channelSetup = {
  title: 'خطوات الربط',
  webhookUrl: 'رابط Webhook',
  verifyToken: 'رمز التحقق',
  webhookFields: 'حقول Webhook',
  snippet: 'كود التضمين',
  enterWebhook: 'إدخال هاتين القيمتين في إعدادات Webhook في تطبيق Meta.',
  subscribeFields: 'الاشتراك في الحقول التالية.',
  testMeta: 'اختبار الاتصال، وبه يشترك تطبيقك في رسائل الحساب.',
  pasteSnippet: 'لصق هذا السطر في كل صفحات موقعك، قبل نهاية عنصر body.',
  checkWebsites: 'التأكد من وجود الموقع في الإعدادات، فالدردشة لا تظهر في غير المواقع المحددة.',
  openWebsite: 'فتح موقعك وإرسال رسالة لتصل إلى تطبيق الهاتف.',
  testTelegram: 'اختبار الاتصال. لا تصل رسائل تيليجرام قبل هذه الخطوة.',
  messageBot: 'إرسال رسالة إلى البوت في تيليجرام لتصل إلى تطبيق الهاتف.',
  postEvents: 'ضبط نظامك ليرسل أحداثه الموقّعة إلى هذا الرابط.',
  testOther: 'اختبار الاتصال بإرسال طلب تجريبي إلى رابط الردود.',
  test: 'اختبار الاتصال',
  testPassed: 'الاتصال يعمل بنجاح.',
};
