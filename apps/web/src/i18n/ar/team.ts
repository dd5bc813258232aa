import type * as english from '../en/team';

export const team: typeof english.team = {
  title: 'الفريق',
  description: 'الأعضاء الذين يردّون على عملائك.',
  add: 'إضافة عضو',
  role: 'الدور',
  roles: { admin: 'مدير', agent: 'موظف' },
  roleDescriptions: {
    admin: 'إدارة مساحة العمل وإعادة إسناد أي محادثة، إضافة إلى مهام الموظف.',
    agent: 'الرد على العملاء وإدارة جهات الاتصال.',
  },
  statuses: { active: 'نشط', invited: 'بانتظار قبول الدعوة' },
  inviteByEmail: 'إرسال دعوة بالبريد',
  inviteByEmailHint: 'يصل إلى العضو رمز لاختيار كلمة المرور.',
  initialPassword: 'كلمة المرور الأولية',
  initialPasswordHint: 'يُرجى مشاركتها بشكل خاص. يمكن تغييرها من التطبيق.',
  passwordTooLong: 'كلمة المرور طويلة جدًا.',
  sendInvitation: 'إرسال الدعوة',
  createAccount: 'إنشاء الحساب',
  invited: 'أُرسلت الدعوة إلى {{email, isolate}}',
  created: 'أصبح حساب {{email, isolate}} جاهزًا',
  resend: 'إعادة إرسال الدعوة',
  changeRole: 'تغيير الدور',
  selfDemotion: 'لن يعود بإمكانك إدارة مساحة العمل هذه.',
  mailDisabled:
    'إرسال البريد غير مفعّل على هذا الخادم، لذا تتوقف الدعوات وإعادة تعيين كلمات المرور. يمكنك إنشاء الحسابات بكلمة مرور.',
  removal: {
    active: {
      action: 'إزالة من الفريق',
      title: 'إزالة {{name, isolate}}؟',
      message: 'ينتهي وصول العضو فورًا وتصبح محادثاته غير مسندة، وتبقى رسائله.',
    },
    invited: {
      action: 'سحب الدعوة',
      title: 'سحب دعوة {{name, isolate}}؟',
      message: 'سيتوقف الرمز المرسل عن العمل. يمكنك إرسال دعوة جديدة لاحقًا.',
    },
  },
};
