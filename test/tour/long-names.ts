export const LONG_BUSINESS_NAME = 'The Mount Lavinia Wedding Cake and Catering Company';
export const LONG_CUSTOMER_NAME = 'Warnakulasuriya Patabendige ශ්‍රියානි சிவகுமாரன்';
export const LONG_ITEM_NAME = 'Three-tier wedding cake with sugar flowers and gold leaf';
