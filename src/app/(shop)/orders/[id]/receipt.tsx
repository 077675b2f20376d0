export { ReceiptScreen as default } from '@/components/receipts/receipt-screen';
