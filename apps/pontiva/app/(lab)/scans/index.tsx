import { admins } from '@pontiva/contract/operation';
import { ScanInboxPage } from '@/features/scans/ScanInboxPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, ScanInboxPage);
