import { itemCount } from '@/db/repos/items';
import type { Tx } from '@/db/transaction';

const words = (text: string): string[] => text.split(' ');

const STYLES = words('Mini Jumbo Iced Eggless Classic Layered Frosted Baked Spiced Rich');
const FLAVOURS = words(
  'vanilla coffee mango lime ginger cashew date coconut jaggery pineapple banana orange caramel cherry almond honey mocha lemon cinnamon strawberry',
);
const BAKES = words('cake tart muffin cookie pudding loaf eclair donut gateau pie');

export const LARGE_CATALOGUE = STYLES.length * FLAVOURS.length * BAKES.length;

/** Adds items, whose names share many words, until the shop has `LARGE_CATALOGUE` of them. */
export async function fillCatalogue(tx: Tx): Promise<void> {
  const names = STYLES.flatMap((style) =>
    FLAVOURS.flatMap((flavour) => BAKES.map((bake) => `${style} ${flavour} ${bake}`)),
  );
  await tx.save(
    'item',
    names.slice(await itemCount(tx.db)).map((name, index) => ({
      id: tx.newId(),
      name,
      defaultPrice: (150 + (index % 40) * 50) * 100,
      unit: name.endsWith('cake') ? 'kg' : null,
      active: true,
    })),
  );
}
