import { forStrangers } from '@/features/auth/for-strangers';
import { deferred } from '@/features/shell/deferred';

export default forStrangers(deferred('SignUpPage'), '/services');
