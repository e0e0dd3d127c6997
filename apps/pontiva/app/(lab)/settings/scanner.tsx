import { admins } from '@pontiva/contract/operation';
import { ScannerPage } from '@/features/scanner/ScannerPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, ScannerPage);
