import { admins } from '@pontiva/contract/operation';
import { OverviewPage } from '@/features/dashboard/OverviewPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, OverviewPage);
