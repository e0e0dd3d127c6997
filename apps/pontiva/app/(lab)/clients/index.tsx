import { staff } from '@pontiva/contract/operation';
import { ClientsPage } from '@/features/clients/ClientsPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, ClientsPage);
