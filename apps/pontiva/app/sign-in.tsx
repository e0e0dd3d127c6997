import { forStrangers } from '@/features/auth/for-strangers';
import { SignInPage } from '@/features/auth/SignInPage';

export default forStrangers(SignInPage);
