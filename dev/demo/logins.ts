export const demoPassword = 'pontiva-demo';

export const demoLogins = {
  Admin: 'admin@harbour.example',
  Technician: 'technician@harbour.example',
  Dentist: 'dentist@riverside.example',
};
