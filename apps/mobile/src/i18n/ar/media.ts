export const media = {
  sizes: {
    kilobytes: '{{value}} ك.ب',
    megabytes: '{{value}} م.ب',
    progress: '{{transferred}} من {{total}}',
    withType: '{{size}} · {{type}}',
  },
  saveFailed: 'تعذّر حفظ الملف. يُرجى توفير مساحة تخزين والمحاولة مجددًا.',

  permissions: {
    camera: {
      title: 'السماح باستخدام الكاميرا',
      message: 'يلزم إذن الكاميرا لالتقاط الصور، ولا تعمل إلا أثناء التصوير.',
    },
    microphone: {
      title: 'السماح باستخدام الميكروفون',
      message: 'يلزم إذن الميكروفون للرسائل الصوتية، ولا يعمل إلا أثناء التسجيل.',
    },
  },

  attach: {
    title: 'إرفاق',
    photosOrVideos: 'صور وفيديوهات',
    videoLimit: 'الفيديو حتى {{limit}}',
    sizeLimit: 'حتى {{limit}}',
    template: 'قالب',
    templateDescription: 'رسالة واتساب معتمدة',
    pickFailed: 'تعذّر فتح هذا الملف. يُرجى اختيار ملف آخر.',
    refusalTitles: {
      empty: 'هذا الملف فارغ',
      tooLarge: 'الملف أكبر مما تسمح به هذه القناة',
      unsupported: 'لا يمكن إرسال هذا النوع من الملفات',
      mixed: 'لا يمكن إرسال هذه الملفات',
    },
    refusalMessages: {
      empty: 'لا يحتوي الملف {{fileName, isolate}} على أي بيانات. يُرجى حفظه أو تنزيله من جديد.',
      tooLarge: 'حجم الملف {{fileName, isolate}} هو {{size}}، والحد الأقصى {{limit}}.',
      unsupported: 'لا يقبل {{channel}} الملف {{fileName, isolate}}. يمكن إرساله بصيغة PDF.',
    },
    chooseAnother: 'اختيار ملف آخر',
    continueWithOthers: 'الاستمرار ببقية الملفات',
  },

  templateHeader: {
    image: 'اختيار صورة',
    video: 'اختيار فيديو',
    document: 'اختيار مستند',
    description: 'للعرض في أعلى الرسالة',
    change: 'تغيير',
  },

  camera: {
    title: 'الكاميرا',
    takePhoto: 'التقاط صورة',
    switchCamera: 'تبديل الكاميرا',
    flash: { off: 'الفلاش متوقف', auto: 'الفلاش تلقائي', on: 'الفلاش يعمل' },
    captureFailed: 'تعذّر التقاط الصورة. يُرجى المحاولة مجددًا.',
    unavailableTitle: 'الكاميرا غير متاحة',
    unavailableMessage: 'يُرجى إغلاق التطبيقات التي تستخدمها ثم المحاولة مجددًا.',
  },

  preview: {
    recipient: 'إلى {{name, isolate}}',
    caption: 'إضافة تعليق',
    separateCaption: 'يُرسل هذا النص في رسالة منفصلة.',
    retake: 'إعادة التصوير',
    sendMany: 'إرسال الملفات ({{fileCount}})',
    position: 'الملف {{position}} من {{fileCount}}',
    removeFile: 'إزالة هذا الملف',
    discardTitle: 'تجاهل هذه الرسالة؟',
    discardMessage: 'لن يُرسل الملف ولا التعليق المكتوب.',
  },
  discard: 'تجاهل',

  recorder: {
    record: 'تسجيل رسالة صوتية',
    recording: 'جارٍ التسجيل',
    slideToCancel: 'اسحب للإلغاء',
    releaseToCancel: 'أفلِت للإلغاء',
    tooShort: 'اضغط مطولًا للتسجيل، ثم أفلِت للإرسال.',
    stop: 'إيقاف واستماع',
    delete: 'حذف التسجيل',
    send: 'إرسال الرسالة الصوتية',
    failed: 'تعذّر التسجيل. ربما يستخدم تطبيق آخر الميكروفون.',
    stopReasons: {
      limit: 'الحد الأقصى 5 دقائق. التسجيل جاهز للإرسال.',
      interruption: 'انقطع التسجيل، وما سُجّل جاهز للإرسال.',
    },
    discardTitle: 'تجاهل التسجيل؟',
    discardMessage: 'لم تُرسل هذه الرسالة الصوتية بعد.',
  },

  playback: {
    play: 'تشغيل',
    pause: 'إيقاف مؤقت',
    position: 'موضع التشغيل',
    forward: 'تقديم',
    rewind: 'ترجيع',
    speed: 'سرعة التشغيل {{rate}}×',
    failed: 'تعذّر تشغيل هذا المقطع.',
  },

  transfer: {
    waiting: 'بانتظار الرفع',
    cancelUpload: 'إلغاء الرفع',
    downloading: 'جارٍ التنزيل…',
    downloadFailed: 'تعذّر تنزيل الملف. يُرجى التحقق من الاتصال والمحاولة مجددًا.',
    tapToRetry: 'اضغط للتنزيل',
    unavailable: 'لم يعد الملف متاحًا',
  },

  viewer: {
    share: 'مشاركة أو حفظ',
    cannotOpenTitle: 'تعذّر فتح هذا الملف هنا',
    cannotOpenMessage: 'يمكن مشاركته لفتحه في تطبيق آخر.',
  },
};
