import { admins } from '@pontiva/contract/operation';
import { ReportingPage } from '@/features/reports/ReportingPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, ReportingPage);
