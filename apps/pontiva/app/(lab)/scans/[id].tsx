import { admins } from '@pontiva/contract/operation';
import { ScanPage } from '@/features/scans/ScanPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, ScanPage);
