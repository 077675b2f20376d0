import { account } from './legs/account';
import { demoShop } from './legs/demo-shop';
import { emptyShop } from './legs/empty-shop';
import { files } from './legs/files';
import { largeOrder } from './legs/large-order';
import { mishaps } from './legs/mishaps';
import { plans } from './legs/plans';

/** The screens, sheets and dialogs, in legs that each start from a fresh install. */
export const TOUR = Object.entries({
  emptyShop,
  demoShop,
  largeOrder,
  files,
  mishaps,
  plans,
  account,
});
