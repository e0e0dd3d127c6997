import { staff } from '@pontiva/contract/operation';
import { ClientPage } from '@/features/clients/ClientPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, ClientPage);
