export { SettingsHome as default } from '@/features/account/SettingsHome';
