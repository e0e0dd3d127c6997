export { HearingPage as default } from '@/features/notifications/HearingPage';
