import { colorsByScheme } from '@inbox/design-tokens';
import type { Language } from '@inbox/domain';
import { escape as escapeHtml } from 'es-toolkit/string';
import type { Mail } from './mailer';

export interface CodeRecipient {
  to: string;
  language: Language;
  code: string;
}

export interface CodeMailText {
  subject: string;
  introduction: string;
  footnotes: string[];
}

const colors = colorsByScheme.light;

/** Styles are inline, because many mail clients remove style sheets. */
export function renderCodeMail(
  { to, language, code }: CodeRecipient,
  { subject, introduction, footnotes }: CodeMailText,
): Mail {
  const footnoteStyle = `margin:8px 0 0;font-size:14px;color:${colors.textSecondary}`;
  const codeStyle = `margin:24px 0;padding:16px;border-radius:12px;background:${colors.accentSoft};color:${colors.accentText}`;
  const html = `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  <body style="margin:0;padding:24px 16px;background:${colors.backgroundGrouped};color:${colors.text};font:16px/1.6 system-ui,Tahoma,sans-serif">
    <div dir="${language === 'ar' ? 'rtl' : 'ltr'}" style="max-width:440px;margin:auto;padding:28px;border-radius:16px;background:${colors.surface}">
      <h1 style="margin:0 0 12px;font-size:22px;line-height:1.35">${escapeHtml(subject)}</h1>
      <p style="margin:0">${escapeHtml(introduction)}</p>
      <p dir="ltr" style="${codeStyle};font-size:30px;font-weight:700;letter-spacing:4px;text-align:center">${code}</p>
      ${footnotes.map((footnote) => `<p style="${footnoteStyle}">${escapeHtml(footnote)}</p>`).join('')}
    </div>
  </body>
</html>`;

  return { to, subject, text: [introduction, code, ...footnotes].join('\n\n'), html };
}
