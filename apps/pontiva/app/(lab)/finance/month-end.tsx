import { admins } from '@pontiva/contract/operation';
import { MonthEndPage } from '@/features/statements/MonthEndPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, MonthEndPage);
