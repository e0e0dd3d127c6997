import { OwnInvoiceDrawer } from '@/features/finance/own/OwnInvoiceDrawer';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(['client'], OwnInvoiceDrawer);
