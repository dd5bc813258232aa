import { isolateText, type Language, type LocalePreference } from '@inbox/domain';
import { renderCodeMail, type CodeMailText, type CodeRecipient } from './code-mail';
import type { Mail } from './mailer';

interface InvitationDetails {
  inviterName: string;
  workspaceName: string;
  serverUrl: string;
  lifetimeDays: number;
}

/** Returns the first of `preferences` that names a language. The server cannot resolve `system`. */
export function getMailLanguage(preferences: (LocalePreference | undefined)[]): Language {
  return preferences.find((preference) => preference !== undefined && preference !== 'system') ?? 'en';
}

export function composePasswordResetMail(recipient: CodeRecipient, lifetimeMinutes: number): Mail {
  const lifetime = formatDuration(lifetimeMinutes, 'minute', recipient.language);
  const textByLanguage: Record<Language, CodeMailText> = {
    en: {
      subject: 'Reset your password',
      introduction: 'Enter this code in the app to choose a new password.',
      footnotes: [
        `The code works once and expires in ${lifetime}. Don’t share it with anyone.`,
        'If you didn’t ask for it, ignore this email. Your password stays the same.',
      ],
    },
    ar: {
      subject: 'إعادة تعيين كلمة المرور',
      introduction: 'يُرجى إدخال هذا الرمز في التطبيق لاختيار كلمة مرور جديدة.',
      footnotes: [
        `الرمز صالح لمرة واحدة ولمدة ${lifetime}. يُرجى عدم مشاركته مع أحد.`,
        'إن لم يصدر هذا الطلب منك فيمكن تجاهل الرسالة، وستبقى كلمة المرور كما هي.',
      ],
    },
  };
  return renderCodeMail(recipient, textByLanguage[recipient.language]);
}

export function composeInvitationMail(
  recipient: CodeRecipient,
  { inviterName, workspaceName, serverUrl, lifetimeDays }: InvitationDetails,
): Mail {
  const lifetime = formatDuration(lifetimeDays, 'day', recipient.language);
  const textByLanguage: Record<Language, CodeMailText> = {
    en: {
      subject: `You’re invited to join ${workspaceName}`,
      introduction: `${inviterName} invited you to answer customers with the team. Open the app, tap “I have an invitation code” and enter this code.`,
      footnotes: [
        `Server address: ${serverUrl}`,
        `The code expires in ${lifetime}. If you weren’t expecting this invitation, ignore this email.`,
      ],
    },
    ar: {
      subject: `دعوة للانضمام إلى ${isolateText(workspaceName)}`,
      introduction: `وصلتك دعوة من ${isolateText(inviterName)} للرد على العملاء مع الفريق. للانضمام، يُرجى فتح التطبيق واختيار «لديّ رمز دعوة» ثم إدخال هذا الرمز.`,
      footnotes: [
        // The URL is not isolated, because invisible direction marks would be copied with it.
        `عنوان الخادم: ${serverUrl}`,
        `الرمز صالح لمدة ${lifetime}. إن لم تكن الدعوة متوقعة فيمكن تجاهل هذه الرسالة.`,
      ],
    },
  };
  return renderCodeMail(recipient, textByLanguage[recipient.language]);
}

function formatDuration(amount: number, unit: 'minute' | 'day', language: Language): string {
  return amount.toLocaleString(language, { style: 'unit', unit, unitDisplay: 'long', numberingSystem: 'latn' });
}
