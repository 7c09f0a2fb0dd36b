import { Hourglass, Receipt, Unlink } from 'lucide-react';

import type { ConsolePage } from '../../console-page';
import { PendingBuyerList } from './pending-buyer-list';
import { PurchaseList } from './purchase-list';
import { UnmappedProductList } from './unmapped-product-list';

export const billingPages: ConsolePage[] = [
  {
    name: 'purchases',
    label: 'Purchases',
    icon: Receipt,
    access: 'admin',
    routes: { list: PurchaseList },
  },
  {
    name: 'pending-buyers',
    label: 'Pending buyers',
    icon: Hourglass,
    access: 'admin',
    routes: { list: PendingBuyerList },
  },
  {
    name: 'unmapped-products',
    label: 'Unmapped products',
    icon: Unlink,
    access: 'admin',
    routes: { list: UnmappedProductList },
  },
];
