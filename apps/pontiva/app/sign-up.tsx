import { forStrangers } from '@/features/auth/for-strangers';
import { SignUpPage } from '@/features/auth/SignUpPage';

export default forStrangers(SignUpPage, '/services');
