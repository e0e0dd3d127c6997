import { admins } from '@pontiva/contract/operation';
import { RevenueLinesPage } from '@/features/reports/RevenueLinesPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, RevenueLinesPage);
