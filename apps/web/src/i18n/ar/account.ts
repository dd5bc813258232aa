import type * as english from '../en/account';

export const signIn: typeof english.signIn = {
  title: 'لوحة الإدارة',
  description: 'إدارة القنوات والفريق والبوت من مكان واحد.',
  action: 'تسجيل الدخول',
  forgotPassword: 'نسيت كلمة المرور؟ يمكن إعادة تعيينها من تطبيق الهاتف.',
  sessionExpired: 'انتهت الجلسة. يُرجى تسجيل الدخول مجددًا للمتابعة.',
  adminOnly: 'للمديرين فقط',
  adminOnlyMessage: 'يمكنك الرد على العملاء من تطبيق الهاتف، أو طلب تغيير دورك من أحد المديرين.',
};

export const deletion: typeof english.deletion = {
  title: 'حذف حسابك',
  description: 'يُرجى إدخال بريدك وكلمة المرور. سنعرض ما سيُحذف قبل التأكيد.',
  consequences:
    'سيُمحى اسمك وبريدك وكلمة مرورك، وتنتهي عضويتك في كل مساحات العمل. تبقى رسائلك باسم «مستخدم محذوف». لا يمكن التراجع عن الحذف.',
  closesWorkspace: 'لا أعضاء غيرك في {{name, isolate}}، لذا ستُغلق وتُحذف محادثاتها.',
  successor: 'المدير الجديد لمساحة العمل {{name, isolate}}',
  successorHint: 'لا مدير غيرك فيها، فلا بد من اختيار من يتولى الإدارة.',
  confirmationWord: 'حذف',
  confirmationLabel: 'للتأكيد، يُرجى كتابة «حذف»',
  confirmationMismatch: 'يُرجى كتابة الكلمة كما تظهر.',
  action: 'حذف الحساب',
  keepAccount: 'الاحتفاظ بحسابي',
  done: 'تم حذف حسابك',
  doneMessage: 'تم تسجيل خروجك من كل الأجهزة. يمكنك إغلاق هذه الصفحة.',
};
