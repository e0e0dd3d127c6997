import { staff } from '@pontiva/contract/operation';
import { EditOrderPage } from '@/features/order-form/EditOrderPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, EditOrderPage);
