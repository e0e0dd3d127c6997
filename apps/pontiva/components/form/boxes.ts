import type { TextBoxOptions } from '../ui/TextBox';

// How keyboards and password managers should treat each kind of field.

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const boxFor = {
  name: { label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' },
  email: { ...verbatim, label: 'E-mail', inputMode: 'email', autoComplete: 'email' },
  password: {
    ...verbatim,
    label: 'Password',
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    ...verbatim,
    label: 'New password',
    hint: 'At least 8 characters.',
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  code: {
    ...verbatim,
    label: 'Invite code',
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
  },
  address: { ...verbatim, label: 'Server address', inputMode: 'url' },
} satisfies Record<string, TextBoxOptions>;
