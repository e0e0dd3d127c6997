import { forStrangers } from '@/features/auth/for-strangers';
import { SignInCodePage } from '@/features/auth/SignInCodePage';

export default forStrangers(SignInCodePage);
