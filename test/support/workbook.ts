import { strToU8, zipSync } from 'fflate';

const escaped = (text) =>
  text.replace(/[&<>"]|[^\0-\x7f]/gu, (char) => `&#${char.codePointAt(0)};`);

/** An XLSX file of these tabs. A cell is text, a number, a Date, null, or `{ xml }` as it is stored. */
export function workbookOf(tabs, otherParts = {}) {
  const strings = [];
  function cellXml(value, place) {
    if (value === null) return '';
    if (value.xml) return `<c r="${place}" ${value.xml}</c>`;
    if (value instanceof Date) return `<c r="${place}" s="1"><v>${+value / 864e5 + 25569}</v></c>`;
    if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
    return `<c r="${place}" t="s"><v>${strings.push(value) - 1}</v></c>`;
  }
  const rowXml = (cells, index) =>
    `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;
  const each = (write) => Object.keys(tabs).map(write).join('');
  const sheets = Object.values(tabs).map((rows, at) => [
    `xl/worksheets/sheet${at}.xml`,
    `<?xml version="1.0"?>\n<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
  ]);
  return zipOf({
    ...Object.fromEntries(sheets),
    'xl/workbook.xml': `<workbook><sheets>${each((name, at) => `<sheet name="${escaped(name)}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, at) => `<Relationship Id="r${at}" Target="worksheets/sheet${at}.xml"/>`)}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[Red]&quot;paid &quot;#,##0"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="164"/><xf numFmtId="14"/><xf numFmtId="9"/></cellXfs></styleSheet>`,
    ...otherParts,
  });
}

export function zipOf(parts) {
  const files = Object.entries(parts).map(([path, text]) => [path, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { mtime: '2027-01-01T12:00:00Z' }));
}
