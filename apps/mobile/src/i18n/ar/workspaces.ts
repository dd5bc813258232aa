export const workspaces = {
  title: 'اختيار مساحة العمل',
  signedInAs: 'الحساب الحالي: {{email, isolate}}',
  switchFrom: '{{workspaceName}}، تبديل مساحة العمل',
  join: 'الانضمام برمز دعوة',
  removed: 'انتهت عضويتك في مساحة العمل {{workspaceName, isolate}}',
  empty: {
    title: 'لا توجد مساحة عمل لحسابك',
    message: 'يمكن للمدير إرسال دعوة إلى {{email, isolate}}',
    refresh: 'تحديث',
  },
};
