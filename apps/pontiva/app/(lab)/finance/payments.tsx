import { admins } from '@pontiva/contract/operation';
import { CashBookPage } from '@/features/finance/CashBookPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, CashBookPage);
