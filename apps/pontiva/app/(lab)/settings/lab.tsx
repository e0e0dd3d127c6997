import { admins } from '@pontiva/contract/operation';
import { LabSettingsPage } from '@/features/lab/LabSettingsPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, LabSettingsPage);
