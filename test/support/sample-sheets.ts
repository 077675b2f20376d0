/** Comes to Rs 10,350.50, with Rs 1,500 in advances. */
export const OWN_SHEET = `Date,Name,Phone,Item,Qty,Price,Advance
2026-11-03,Nimal Perera,0771234567,Butter cake,2,1500,1000
,,,Cupcake,12,150,
2026-11-25,கவிதா,0712345678,Chocolate cake,1.5,2700,500
2026-12-04,Nimal Perera,,කිරිබත්,1,1500.50,
`;

export const GOOGLE_CONTACTS = `First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Notes,Phone 1 - Label,Phone 1 - Value,Address 1 - Formatted
Amaya,K,Silva,,,No nuts,Mobile,077 111 2233 ::: +94 11 222 3344,"4 Temple Lane
Galle"
,,,,Hill Cafe,,Work,0812223344,
`;

export const OLD_GOOGLE_CONTACTS = `Name,Given Name,Additional Name,Family Name,Location,Notes,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value
Amaya Silva,Amaya,,Silva,,,Mobile,0771112233,Home,0112223344
`;

export const SHOPIFY_CUSTOMERS = `Customer ID,First Name,Last Name,Email,Default Address Address1,Default Address City,Default Address Phone,Phone,Total Spent,Total Orders,Note
'71,Amaya,Silva,a@example.com,4 Temple Lane,Galle,'+94771112233,'+94771112233,900.00,2,Size M
`;

export const SHOPIFY_PRODUCTS = `Handle,Title,Body (HTML),Published,Option1 Name,Option1 Value,Variant Price,Variant Compare At Price,Image Src,Status
sarong,Batik sarong,<p>Cotton</p>,true,Title,Default Title,2400.00,3000.00,a.jpg,active
sarong,,,,,,,,b.jpg,
kurta,Linen kurta,,true,Size,S,3900.00,,c.jpg,draft
kurta,,,,,L,4200.00,,,
`;

export const SHOPIFY_ORDERS = `Name,Financial Status,Paid at,Fulfillment Status,Currency,Subtotal,Shipping,Taxes,Total,Discount Amount,Created at,Lineitem quantity,Lineitem name,Lineitem price,Billing Name,Billing Phone,Shipping Address1,Shipping City,Cancelled at,Payment Method,Refunded Amount,Outstanding Balance,Receipt Number
#501,paid,2026-07-19 08:00:00 +0530,fulfilled,LKR,8500.00,350.00,0.00,8850.00,200.00,2026-07-18 23:41:37 +0530,2,Batik sarong,2400.00,Amaya Silva,0771112233,4 Temple Lane,Galle,,Bank Deposit,0.00,0.00
#501,,,,,,,,,,2026-07-18 23:41:37 +0530,1,Linen kurta - S,3900.00,,,,,,,,
#502,partially_paid,,unfulfilled,LKR,2400.00,0.00,432.00,2832.00,0.00,2026-07-20 10:00:00 +0530,1,Batik sarong,2400.00,Ravi Kumar,,,,,,0.00,832.00
#503,refunded,,unfulfilled,LKR,2400.00,0.00,366.10,2400.00,0.00,2026-07-21 10:00:00 +0530,1,Batik sarong,2400.00,Ravi Kumar,,,,2026-07-22 09:00:00 +0530,,2400.00,0.00
#504,partially_refunded,,fulfilled,LKR,4800.00,0.00,0.00,4800.00,0.00,2026-07-23 10:00:00 +0530,2,Batik sarong,2400.00,,,,,,Cash,400.00,0.00,9
`;

export const WOOCOMMERCE_ORDERS = `Order Number,Order Status,Order Date,First Name (Billing),Last Name (Billing),Address 1&2 (Billing),City (Billing),Phone (Billing),First Name (Shipping),Payment Method Title,Cart Discount Amount,Order Shipping Amount,Order Total Amount,Item #,Item Name,Quantity (- Refund),Item Cost
88,Completed,2026-08-01 09:30,Amaya,Silva,4 Temple Lane,Galle,0771112233,Other,Cash on delivery,100,400,3300,1,Tea tin,2,900
88,Completed,2026-08-01 09:30,Amaya,Silva,4 Temple Lane,Galle,0771112233,Other,Cash on delivery,100,400,3300,2,Mug,1,1200
`;

export const WOOCOMMERCE_PRODUCTS = `ID,Type,SKU,Name,Published,Description,Tax status,Sale price,Regular price
7,simple,T1,Tea tin,1,Loose leaf,taxable,,900
`;

export const LOYVERSE_ITEMS = `Handle,SKU,Name,Description,Option 1 name,Option 1 value,Cost,Quantity of included item,Available for sale [Hill Cafe],Price [Hill Cafe]
tea,1,Milk tea,Hot,Cup,Small,40,,Y,120
tea,2,,,,Large,60,,N,180
`;

export const LOYVERSE_RECEIPTS = `Date,Receipt number,Receipt type,Item,Variant,Quantity,Gross sales,Discounts,Net sales,Customer name,Status
25/08/2026 14:05,1-1001,Sale,Milk tea,Small,2.000,240.00,40.00,200.00,,Closed
25/08/2026 14:05,1-1001,Sale,Bun,,1.000,90.00,0.00,90.00,,Closed
`;

export const SQUARE_ITEMS = `Token,Item Name,Variation Name,Description,Price,Online Sale Price,Archived,Option Name 1,Option Value 1
A1,Brownie,Regular,Fudgy,350.00,,N,,
A2,Gift box,Large,,2500.00,,Y,Size,Large
A3,Custom cake,Regular,,variable,,N,,
`;
