import { account } from './legs/account';
import { demoShop } from './legs/demo-shop';
import { emptyShop } from './legs/empty-shop';
import { files } from './legs/files';
import { largeOrder } from './legs/large-order';
import { visitMergeConflicts } from './legs/merge-conflicts';
import { mishaps } from './legs/mishaps';
import { plans } from './legs/plans';
import { visitRepeatOrder } from './legs/repeat-order';
import { visitTransferWarnings } from './legs/transfer-warnings';

/** The screens, sheets and dialogs, in legs that each start from a fresh install. */
export const TOUR = Object.entries({
  emptyShop,
  demoShop,
  largeOrder,
  repeatOrder: visitRepeatOrder,
  files,
  transferWarnings: visitTransferWarnings,
  mishaps,
  plans,
  account,
  mergeConflicts: visitMergeConflicts,
});
