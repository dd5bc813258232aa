import { MessagesSquare } from 'lucide-react';
import { useId, type ReactElement } from 'react';
import { useChat } from './chat-context';
import type { ProfileForm } from './use-profile-form';

const MAX_FIELD_LENGTH = 200;

export function Welcome({ form }: { form: ProfileForm }): ReactElement {
  const { texts } = useChat();
  const emailErrorId = useId();
  return (
    <div className="welcome">
      <span className="welcome-icon">
        <MessagesSquare size={28} />
      </span>
      <h2>{texts.welcomeTitle}</h2>
      <p>{texts.welcomeMessage}</p>
      <div className="profile-card">
        <label>
          {texts.name}
          <input
            autoComplete="name"
            maxLength={MAX_FIELD_LENGTH}
            value={form.name}
            onChange={({ target }) => form.setName(target.value)}
          />
        </label>
        <label>
          {texts.email}
          <input
            type="email"
            dir="ltr"
            autoComplete="email"
            maxLength={MAX_FIELD_LENGTH}
            aria-invalid={form.isEmailInvalid}
            aria-describedby={form.isEmailInvalid ? emailErrorId : undefined}
            value={form.email}
            onChange={({ target }) => form.setEmail(target.value)}
          />
        </label>
        {form.isEmailInvalid && (
          <div id={emailErrorId} className="field-error" role="alert">
            {texts.invalidEmail}
          </div>
        )}
      </div>
    </div>
  );
}
