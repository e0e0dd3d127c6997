import { OwnAccountPage } from '@/features/finance/own/OwnAccountPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(['client'], OwnAccountPage);
