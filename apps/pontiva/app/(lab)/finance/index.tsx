import { admins } from '@pontiva/contract/operation';
import { BooksPage } from '@/features/finance/BooksPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, BooksPage);
