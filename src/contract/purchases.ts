export type ProductId = 'pro' | 'cloud';

export interface Product {
  id: ProductId;
  /** As the store words it, in the buyer's own currency. */
  price: string;
}

export interface Entitlement {
  proUnlocked: boolean;
  cloudActive: boolean;
  cloudExpiresAt: number | null;
}

export class PurchaseError extends Error {
  constructor(readonly code: 'offline' | 'cancelled') {
    super(code);
  }
}

/** An app store. A call that fails, with a `PurchaseError` or otherwise, has changed nothing. */
export interface Purchases {
  getProducts(): Promise<Product[]>;
  buyProUnlock(): Promise<Entitlement>;
  buyCloudPlan(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
