// Rewrites the currency table: codes and decimals from ISO 4217, names and symbols from the CLDR
// data in Node. Phones cannot look the names up, because Hermes has no Intl.DisplayNames.
import { LANGUAGES } from '@/contract/records';
import { data } from 'currency-codes';
import { writeFileSync } from 'node:fs';

const NOT_MONEY_IN_A_SHOP = /^(X(?!AF|OF|PF|CD|CG)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const symbolOf = (currency: string): string | undefined =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .formatToParts(1)
    .find((part) => part.type === 'currency')?.value;

const rows = data
  .filter(({ code }) => !NOT_MONEY_IN_A_SHOP.test(code))
  .sort((a, b) => Number(b.code === 'LKR') - Number(a.code === 'LKR'))
  .map(({ code, digits }) => {
    const names = LANGUAGES.map((language) => [
      language,
      new Intl.DisplayNames(language, { type: 'currency' }).of(code),
    ]);
    return { code, decimals: digits, symbol: symbolOf(code), names: Object.fromEntries(names) };
  });

writeFileSync(
  'src/constants/currencies.json',
  `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`,
);
