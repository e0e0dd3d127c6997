import { staff } from '@pontiva/contract/operation';
import { deferred } from '@/features/shell/deferred';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, deferred('RoundPage'));
