import { admins } from '@pontiva/contract/operation';
import { CloseLabPage } from '@/features/account/CloseLabPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, CloseLabPage);
