import { staff } from '@pontiva/contract/operation';
import { ReadTicketPage } from '@/features/tickets/ReadTicketPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, ReadTicketPage);
