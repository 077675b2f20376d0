import fc from 'fast-check';

import { LIMITS } from '@/contract/limits';
import { fillDraft } from '@/lib/message/fill-draft';
import { blankDraft } from '@/lib/order-draft';

import { basketOf, GOODS, onSale, read, TODAY } from '../support/messages';
import { LKR } from '../support/shop';

test.each([
  [
    'Hi can I get 2 butter cakes and 12 cupcakes for tomorrow? 0771234567',
    '2 Butter cake, 12 Cupcake',
  ],
  ['Address: 12, Lake Road, Kandy\nTel - 071 234 5678\nChocolate cake x1', '1 Chocolate cake'],
  ['[07/01, 09:14] Sample Buyer: කිරිබත් 3ක් හෙට ඕනේ', '3 කිරිබත්'],
  ['Do you have cake?', ''],
  ['2 cakes', ''],
  ['2 x cupcake', '2 Cupcake'],
  ['cupcake 2x', '2 Cupcake'],
  ['*CUP CAKES* ×24', '24 Cupcake'],
  ['Cupcake - 6\nFish bun: 10', '6 Cupcake, 10 Fish bun'],
  ['1. Cupcake 6\n2) Fish bun', '6 Cupcake, ? Fish bun'],
  ['2 butter cakes 12 cupcakes 5 fish buns', '2 Butter cake, 12 Cupcake, 5 Fish bun'],
  ['butter cake 2 cupcake 12 fish bun 5', '2 Butter cake, 12 Cupcake, 5 Fish bun'],
  ['butter cake 3 cupcake', '? Butter cake, ? Cupcake'],
  ['Item: Cupcake\nQty: 6', '6 Cupcake'],
  ['1.5kg butter cake', '1.5 Butter cake'],
  ['butter cake 1,5 kg', '1.5 Butter cake'],
  ['500g of butter cake', '0.5 Butter cake'],
  ['1½ kg butter cake', '1.5 Butter cake'],
  ['butter cake 1/2 kg', '0.5 Butter cake'],
  ['half a kilo of butter cake', '0.5 Butter cake'],
  ['one and a half kg butter cake', '1.5 Butter cake'],
  ['butter cake කිලෝ දෙකක්', '2 Butter cake'],
  ['a 2kg butter cake', '2 Butter cake'],
  ['a butter cake for the party? around 2kg', '? Butter cake'],
  ['500g butter cake ekak', '0.5 Butter cake'],
  ['a hundred and twenty cupcakes', '? Cupcake'],
  ['1kg cashews', '4 Cashews'],
  ['500g chocolate cake', '? Chocolate cake'],
  ['2 x 500g butter cake', '? Butter cake'],
  ['two dozen cupcakes and a chocolate cake', '24 Cupcake, 1 Chocolate cake'],
  ['twenty five cupcakes', '? Cupcake'],
  ['2 boxes of brownies', '2 Brownies'],
  ['12 brownies', '? Brownies'],
  ['2 boxes of cupcakes', '? Cupcake'],
  ['12 vanilla cupcakes', '12 Cupcake'],
  ['mata cupcake 6k one', '6 Cupcake'],
  ['mata cupcake one', '? Cupcake'],
  ['பத்து உளுந்து வடைகள் வேண்டும்', '10 உளுந்து வடை'],
  ['20 buns please', '20 Fish bun'],
  ['20 cream buns', ''],
  ['cream bun 20', ''],
  ['3 rice and curry', '3 Rice & curry'],
  ['2 rocky road', '2 Rocky road'],
  ['honey 750 ml x 2', '2 Honey 750ml'],
  ['kiribath 3', ''],
  ['10-12 cupcakes', '? Cupcake'],
  ['10 or 12 cupcakes', '? Cupcake'],
  ['1,250 cupcakes', '? Cupcake'],
  ['0 cupcakes', '? Cupcake'],
  ['6 cupcakes\nsorry make it 12 cupcakes', '? Cupcake'],
  ['Chocolate cake 3200', '? Chocolate cake'],
  ['Cupcake 180', '? Cupcake'],
  ['Cupcake Rs. 150', '? Cupcake'],
  ['6 cupcakes 150/=', '6 Cupcake'],
  ['chocolate cake for 20 people at 4pm', '? Chocolate cake'],
  ['2 tier chocolate cake 8 inch', '? Chocolate cake'],
  ['chocolate cake 10 donuts', '? Chocolate cake'],
  ['chocolate cake 14/2', '? Chocolate cake'],
  ['cupcake 12 0771234567', '12 Cupcake'],
  ['no cupcakes, just 1 chocolate cake', '1 Chocolate cake'],
  ['no nuts please 2 butter cakes not too sweet', '2 Butter cake'],
  ['6 cupcakes not needed', ''],
  ['කිරිබත් එපා', ''],
  ['~6 cupcakes~ 4 fish buns', '4 Fish bun'],
  ['The butter cake was lovely! 6 cupcakes please', '6 Cupcake'],
  ['[07/01, 09:14] Amal: 6 cupcakes\n[07/01, 09:15] Test Bakes: 2 fish buns too?', '6 Cupcake'],
  ['2 boxes of 6 cupcakes', '12 Cupcake'],
  ['2 boxes of 6 brownies', '? Brownies'],
  ['6 cupcakes in each, 2 boxes', '? Cupcake'],
  ['12 cupcakes, sorry make it 24', '? Cupcake'],
  ['12 cupcakes\nactually 24', '? Cupcake'],
  ['කිරිබත් 3ක්, නෑ 5ක් දෙන්න', '? කිරිබත්'],
  ['10 உளுந்து வடை, இல்லை 20 வேண்டும்', '? உளுந்து வடை'],
  ['12 cupcakes and 10 donuts, she is 5', '12 Cupcake'],
  ['Last time I ordered 12 cupcakes. This time 1 chocolate cake please', '1 Chocolate cake'],
  ['I bought 12 cupcakes, 2 fish buns and a butter cake but need 6 cupcakes', '6 Cupcake'],
  ['ගිය පාර cupcake 12ක් ගත්තා මේ පාර කිරිබත් 2ක්', '2 කිරිබත්'],
  ['போன முறை 12 cupcake வாங்கினேன். இந்த முறை 5 உளுந்து வடை', '5 உளுந்து வடை'],
  ['I was hoping for 12 cupcakes like I ordered last time', '12 Cupcake'],
  ['ගිය පාර වගේ කිරිබත් 2ක්', '2 කිරිබත්'],
  ['2 peanut butter cakes', ''],
  ['Peanut butter cake x2', ''],
  ['2 white chocolate cakes', ''],
  ['Cupcake 12\nDelivery 350\nTotal 2510', '12 Cupcake'],
  ['2 large butter cakes', '2 Butter cake'],
  ['6 cupcake toppers', ''],
  ['a cupcake stand', ''],
  ['කිරිබත් අච්චු 2ක්', ''],
])('%j asks for %j', (message, basket) => {
  expect(basketOf(read(message))).toBe(basket);
});

test('an item can be named after a day', () => {
  expect(basketOf(read('4 Sunday lunches', [onSale('Sunday lunch')]))).toBe('4 Sunday lunch');
});

test('a size is no quantity, and two items of one spelling are neither', () => {
  const clothes = [onSale('T-shirt'), onSale('Frock'), onSale('Hair band'), onSale('Hairband')];
  expect(basketOf(read('t shirt L 2, frock size 12 x3, 4 hairbands', clothes))).toBe(
    '2 T-shirt, 3 Frock',
  );
});

test.each([
  ['Frock 12 size', '? Frock'],
  ['Frock 12 සයිස්', '? Frock'],
  ['Frock 32', '? Frock'],
  ['ගවුම 32', '? ගවුම'],
  ['2 white linen shirts', '2 Linen shirt'],
  ['Frock 2', '2 Frock'],
  ['Frock x12', '12 Frock'],
  ['Frock 2 size 12', '2 Frock'],
  ['*Item* - Frock\n*Size* - 12\n*Qty* - 2', '2 Frock'],
  ['Frock, size 12, colour red, qty 2', '2 Frock'],
  ['ගවුම\nපාට: රතු\nප්‍රමාණය: 2', '2 ගවුම'],
])('of a clothes shop, %j asks for %j', (message, basket) => {
  const clothes = ['Frock', 'ගවුම', 'Linen shirt'].map((name) => onSale(name));
  expect(basketOf(read(message, clothes))).toBe(basket);
});

test.each([
  ['today', '2027-01-07'],
  ['for tomorrow?', '2027-01-08'],
  ['හෙට ඕනේ', '2027-01-08'],
  ['நாளைக்கு வேண்டும்', '2027-01-08'],
  ['day after tomorrow', '2027-01-09'],
  ['நாளை மறுநாள்', '2027-01-09'],
  ['on Saturday', '2027-01-09'],
  ['සඳුදාට', '2027-01-11'],
  ['ஞாயிற்றுக்கிழமை', '2027-01-10'],
  ['next Monday', '2027-01-11'],
  ['14/2', '2027-02-14'],
  ['on 1/2', '2027-02-01'],
  ['3/2/27', '2027-02-03'],
  ['2027.02.14', '2027-02-14'],
  ['14th of February', '2027-02-14'],
  ['cupcake 12 Feb 14th', '2027-02-14'],
  ['පෙබරවාරි 14 වෙනිදාට', '2027-02-14'],
  ['15ம் திகதி', '2027-01-15'],
  ['on the 3rd', '2027-02-03'],
  ['Saturday 16th', '2027-01-16'],
  ['like last Friday, for Sunday', '2027-01-10'],
  ['[06/01, 21:00] Amal: tomorrow', '2027-01-07'],
  ['[1/6/27, 9:14:05 PM] Amal: tomorrow', '2027-01-07'],
  ['[09:14, 07/01/2027] Amal: tomorrow', '2027-01-08'],
  ['07/01/2027, 9:14 am - Amal: tomorrow', '2027-01-08'],
  ['[02/01, 21:00] Amal: tomorrow', null],
  ['[07/01, 09:14] Amal: hello', null],
  ['Thursday', null],
  ['next Friday', null],
  ['Friday next week', null],
  ['Friday or Saturday', null],
  ['Friday 16/1', null],
  ['not tomorrow', null],
  ['5/1', null],
  ['31/2', null],
  ['1/2 kg', null],
  ['her 5th birthday', null],
  ['12/3, Lake Road, Kandy', null],
  ['we are near 12/3 Lake Road', null],
  ['12 cupcakes. I will pay tomorrow', null],
  ['12 cupcakes for Saturday and I will pay tomorrow', '2027-01-09'],
  ['සල්ලි හෙට දාන්නම්', null],
  ['நாளை பணம் தருகிறேன்', null],
  ['Are you open today? Need 12 cupcakes', null],
  ['The cake on Sunday was lovely! Need 12 cupcakes', null],
  ['I am not home on Monday. 12 cupcakes', null],
  ['සඳුදා මම ගෙදර නෑ', null],
  ['12 cupcakes Saturday after next', null],
  ['සෙනසුරාදාට පස්සේ', null],
  ['சனிக்கிழமைக்கு பிறகு', null],
  ['Frock x1 deliver to 14/2 Pamunuwa Maharagama', null],
  ['14/2 පමුණුව මහරගම', null],
  ['Saw your post today', null],
  ['The party is on Sunday but I need it the day before', null],
  ['14/2 please', '2027-02-14'],
  ['change the delivery to 14 Feb', '2027-02-14'],
])('%j is due %s', (message, day) => {
  expect(read(message).dueDate).toBe(day);
});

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

test('a message past the limit is not cut in the middle of a quantity', () => {
  const order = 'cupcake x12';
  const padding = '\n'.repeat(LIMITS.messageLength - order.length + 1);
  expect(basketOf(read(padding + order))).toBe('? Cupcake');
});

describe('whatever is pasted', () => {
  const PIECES = [
    ...GOODS.map(({ name }) => name),
    ...`1 12 0 99999999999 1.5 1/2 ½ 14/2 31/31/31 x kg g dozen a and or no to Rs. /= Name: Address:
      Tel- road 0771234567 +94 tomorrow next friday feb th ක් හෙට கிலோ ் ා [ ] ( * ~ , . : - / 🎂
      constructor __proto__ \ud83c \u0000 \u200d ﷺ`.split(/\s+/),
    ' ',
    '\n',
    '[07/01, 09:14] ',
  ];
  const piece = fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: 'binary', maxLength: 4 }));
  const text = fc
    .tuple(fc.array(piece, { maxLength: 40, size: 'max' }), fc.constantFrom('', ' '))
    .map(([pieces, gap]) => pieces.join(gap));

  function expectSoundDraft(message, items = GOODS) {
    const reading = read(message, items);
    const wrong = reading.wanted.filter(
      ({ qty }) => qty !== null && !(Number.isInteger(qty) && qty > 0 && qty <= LIMITS.quantity),
    );
    expect(wrong).toEqual([]);
    expect((reading.dueDate ?? TODAY) >= TODAY).toBe(true);
    const { changes } = fillDraft(blankDraft(), { ...reading, message, customer: null }, LKR);
    expect((changes.notes ?? '').length).toBeLessThanOrEqual(LIMITS.noteLength);
  }

  test('the reader gives a draft within the limits, whatever the items are called', () => {
    const items = fc.array(fc.tuple(piece, piece).map(([name, unit]) => onSale(name, 1, unit)));
    fc.assert(
      fc.property(text, items, (message, odd) => expectSoundDraft(message, [...GOODS, ...odd])),
      { seed: 7, numRuns: 500 },
    );
  });

  // Repetition is what makes a pattern backtrack without end.
  test('the reader finishes a few pieces repeated to beyond its limit', () => {
    const unit = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(unit, (pieces) =>
        expectSoundDraft(`${''.padEnd(LIMITS.messageLength - 2, pieces.join(''))} and more`),
      ),
      { seed: 7, numRuns: 25 },
    );
  });
});
