import { account } from './legs/account';
import { demoShop } from './legs/demo-shop';
import { emptyShop } from './legs/empty-shop';
import { files } from './legs/files';
import { largeOrder } from './legs/large-order';
import { mergeConflicts } from './legs/merge-conflicts';
import { mishaps } from './legs/mishaps';
import { plans } from './legs/plans';
import { repeatOrder } from './legs/repeat-order';
import { transferWarnings } from './legs/transfer-warnings';

/** The screens, sheets and dialogs, in legs that each start from a fresh install. */
export const TOUR = Object.entries({
  emptyShop,
  demoShop,
  largeOrder,
  repeatOrder,
  files,
  transferWarnings,
  mishaps,
  plans,
  account,
  mergeConflicts,
});
