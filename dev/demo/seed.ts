import type { LocalServer } from '../local-server';

export const demoPassword = 'pontiva-demo';
export const demoLogins = {
  Admin: 'admin@harbour.example',
  Technician: 'technician@harbour.example',
  Dentist: 'dentist@riverside.example',
};

export async function seedDemoLab({ url }: LocalServer): Promise<void> {
  await fetch(`${url}/api/auth/sign-up`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      email: demoLogins.Admin,
      password: demoPassword,
      displayName: 'Ana Ribeiro',
      lab: {
        name: 'Harbour Dental Lab',
        currency: 'USD',
        workingDays: [1, 2, 3, 4, 5],
        timeZone: 'UTC',
      },
    }),
  });
}
