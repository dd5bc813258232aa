import type { VisitorProfile } from '@inbox/domain';
import { useState } from 'react';
import { regexes } from 'zod/v4/core';

export interface ProfileForm {
  name: string;
  email: string;
  isEmailInvalid: boolean;
  setName: (name: string) => void;
  setEmail: (email: string) => void;
  /** Returns null, and shows the error, when the email is invalid. */
  validateProfile: () => VisitorProfile | null;
}

export function useProfileForm(): ProfileForm {
  const [name, setName] = useState('');
  const [email, setEmail] = useState('');
  const [rejectedEmail, setRejectedEmail] = useState<string | null>(null);

  function validateProfile(): VisitorProfile | null {
    // `emailSchema` uses the same pattern. Importing that schema would add all of zod to the widget.
    const address = email.replace(/\p{Format}/gu, '').trim();
    if (address !== '' && !regexes.email.test(address)) {
      setRejectedEmail(email);
      return null;
    }
    return { name: name.trim() || undefined, email: address || undefined };
  }

  return { name, email, isEmailInvalid: email === rejectedEmail, setName, setEmail, validateProfile };
}
