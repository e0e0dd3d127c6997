import { deferred } from '@/features/shell/deferred';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(['client'], deferred('OwnInvoiceDrawer'));
