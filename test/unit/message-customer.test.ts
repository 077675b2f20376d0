import { read } from '../support/messages';

const KANDY = '12, Lake Road, Kandy';
const BUYER = { name: 'Sample Buyer', address: KANDY, phone: '071 234 5678' };

test.each([
  [`Name: Sample Buyer\nAddress: ${KANDY}\nTel - 071 234 5678\nChocolate cake x1`, BUYER],
  [`*Name:* Sample Buyer / *Address:* ${KANDY} / Contact No: 071 234 5678`, BUYER],
  ['Name :-\r\nSample Buyer\r\nAddress :-\r\n12,\r\nLake Road,\r\nKandy.\r\n071 234 5678', BUYER],
  ['6 cupcakes\n\nSample Buyer\n12, Lake Road\nKandy\n071 234 5678\nThank you', BUYER],
  [`Sample Buyer, ${KANDY}, 071 234 5678`, BUYER],
  [`Sample Buyer\n071 234 5678\n${KANDY}`, BUYER],
  [`${KANDY}\nSample Buyer\n071 234 5678`, BUYER],
  ['නම: නිමල්\nලිපිනය: 5, පන්සල පාර, ගාල්ල', { name: 'නිමල්', address: '5, පන්සල පාර, ගාල්ල' }],
  ['கவிதா\n8, கோவில் வீதி, நல்லூர்', { name: 'கவிதா', address: '8, கோவில் வீதி, நல்லூர்' }],
  [
    'K. A. Silva\nNo. 4/1B, 2nd Lane, Colombo 05',
    { name: 'K. A. Silva', address: 'No. 4/1B, 2nd Lane, Colombo 05' },
  ],
  [`Please deliver to ${KANDY}. Thanks`, { address: KANDY }],
  [`6 cupcakes to ${KANDY} by Friday`, { address: KANDY, dueDate: '2027-01-08' }],
  ['Name: Sample Buyer\nAddress: 12, Lake Road\nCity: Kandy\nTel: 071 234 5678', BUYER],
  [
    'Amal\n12 Lake Road\nAmpitiya\nKandy',
    { name: 'Amal', address: '12 Lake Road, Ampitiya, Kandy' },
  ],
  [`heta oni. Address eka ${KANDY}`, { address: KANDY }],
  ['Hi this is Amal Silva, 6 cupcakes', { name: 'Amal Silva' }],
  ['[07/01, 09:14] Sample Buyer: hello', { sender: 'Sample Buyer' }],
  ['[07/01, 09:14] \u202a+94 77 123 4567\u202c: hello', { phone: '+94 77 123 4567' }],
  ['[07/01, 09:14] Amal: hi\n[07/01, 09:15] Test Bakes: call 0112345678', { sender: 'Amal' }],
  ['[07/01, 09:14] Amal: hi\n[07/01, 09:15] Kamal: hi', {}],
  ['0771234567 / 011-2345678', { phone: '0771234567 / 011-2345678' }],
  ['call +44 7700 900123', { phone: '+44 7700 900123' }],
  ['Is 0770000000 your number?', {}],
  ['Paid to account no 0712345678', {}],
  ['Name on cake: Amma', {}],
  ['Good Morning\n0771234567', { phone: '0771234567' }],
  ['Carrot Cake\n0771234567', { phone: '0771234567' }],
  ['Frock x1 deliver to 14/2 Pamunuwa Maharagama', { address: '14/2 Pamunuwa Maharagama' }],
  [
    'K.A.D. Nimal Perera\n"Sisira"\nWalgama\nMatara\n0771234567',
    { name: 'K.A.D. Nimal Perera', address: '"Sisira", Walgama, Matara', phone: '0771234567' },
  ],
  ['Frock x1\nBlack\n0771234567', { phone: '0771234567' }],
  ['Frock x1\nNavy Blue\n0771234567', { phone: '0771234567' }],
  ['Frock x1\nකළු පාට\n0771234567', { phone: '0771234567' }],
  ['Cupcake x6\nVanilla\n0771234567', { phone: '0771234567' }],
  ['Cupcake x6\nNimal 0771234567', { name: 'Nimal', phone: '0771234567' }],
  ['Deliver to my sister 0719998887', {}],
  ['නංගිට දෙන්න 0719998887', {}],
  ['தங்கைக்கு அனுப்புங்கள் 0719998887', {}],
  ["For my sister's birthday. 0771234567", { phone: '0771234567' }],
  ['[07/01, 09:14] +94 71 222 3334: deliver to Nimal 0771234567', { phone: '+94 71 222 3334' }],
  ['[07/01, 09:14] Amal: හෙට දෙන්න 0771234567', { sender: 'Amal', phone: '0771234567' }],
])('%j is from %j', (message, details) => {
  const nobody = { name: null, sender: null, phone: null, address: null };
  expect(read(message)).toMatchObject({ ...nobody, ...details });
});
