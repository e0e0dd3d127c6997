import { admins } from '@pontiva/contract/operation';
import { EntryDrawer } from '@/features/finance/entry/EntryDrawer';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, EntryDrawer);
