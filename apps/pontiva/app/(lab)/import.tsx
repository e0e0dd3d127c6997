import { admins } from '@pontiva/contract/operation';
import { ImportPage } from '@/features/imports/ImportPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, ImportPage);
