import type { Mode } from '../checklist';

const NUMBER_SUFFIX = '(?:number|num|nbr|nummer|no|nr|id|code)?s?';
const OWNER_PREFIX =
  '(?:item|product|article|device|unit|variant|vendor|supplier|manufacturer|mfr|mfg)?';

function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}

// The patterns match the result of normalizeHeading.
const SERIAL = createPattern(
  `${OWNER_PREFIX}(?:serial|ser|sn|lotserial|seriallot)${NUMBER_SUFFIX}`,
  'serien(?:nummer|nr)',
  'serienummer',
  'n(?:um[eéú]ro|úmero|o)?des[eé]rie',
  'numerseryjny',
  'серийныйномер',
);
const ASSET_TAG = createPattern(
  `(?:assettag|asset|servicetag|tag|imei|sscc)${NUMBER_SUFFIX}`,
);
const BARCODE = createPattern(
  `${OWNER_PREFIX}(?:barcode|(?:ean|upc[ae]?|gtin|isbn){1,3}(?:8|12|13|14)?)${NUMBER_SUFFIX}`,
  'strichcode',
  'codebarres?',
  'c[oó]digodebarras',
  'kodkreskowy',
  'штрихкод',
);
const SKU = createPattern(
  `${OWNER_PREFIX}(?:sku|code|part|pn|mpn)${NUMBER_SUFFIX}`,
  '(?:item|product|article|material|stock|artikel|art)(?:number|num|nbr|nummer|no|nr|id|code)',
  'c[oó]digo',
  'k[oó]d',
  'код',
  'артикул',
);
const ITEM = createPattern(
  'items?',
  'product',
  'article',
  'artikel',
  'material',
);

const QUANTITY = createPattern(
  '.*(?:quantity|quantities|qty).*',
  '(?:total)?(?:units|pieces|pcs)(?:expected|ordered|shipped)?',
  '(?:expected|ordered|shipped|picked|packed|delivered)(?:units|count)?',
  'count|onhand|instock|stock|qnty|qte|qté|quantit[eé]|cantidad',
  '(?:bestell|liefer)?menge|anzahl|stück|aantal|ilość|количество|колво',
);
/** A pack size, a limit or a quantity that is not in the shipment. */
const QUANTITY_EXCLUSION =
  /(?:qty|quantity)per|^(?:min|max|reorder|pack(?!ed)|inner|case|carton|box|pallet)|backorder|cancel|price|cost/;

const DESCRIPTIONS = [
  createPattern(
    `(?:${OWNER_PREFIX}|part|material|asset|short)(?:description|descr|desc)`,
    '(?:artikel)?bezeichnung|beschreibung|d[eé]signation|descripci[oó]n|omschrijving|opis|описание',
  ),
  createPattern(
    '(?:item|product|article|part|asset|device)?(?:name|title)',
    'nazwa|наименование',
  ),
  createPattern('product', 'model'),
];

const CODES_BY_MODE: Record<Mode, readonly RegExp[]> = {
  serial: [SERIAL, ASSET_TAG, BARCODE, SKU, ITEM],
  quantity: [BARCODE, SKU, SERIAL, ASSET_TAG, ITEM],
};

const MAX_HEADING_LENGTH = 60;
const TOTAL_LABEL =
  /^(?:grand |sub[ -]?|order )?(?:totals?|sum|summe|gesamt(?:summe)?|totaal|totale|razem|итого)(?: (?:qty|quantity|units|items|count|pieces))?(?: ?:| ?: ?\d+(?: [a-z]+)?| \d+ (?:items?|units?|pcs|rows?))?$/i;

/** Lowercases `heading` and removes punctuation, spaces and a remark such as `(pcs)`. */
function normalizeHeading(heading: string): string {
  return heading.length > MAX_HEADING_LENGTH
    ? ''
    : heading
        .toLowerCase()
        .replace(/\([^\d()]*\)$/, '')
        .replace(/[^a-z\d\u00C0-\u1FFF\u3040-\uFFFF]/g, '');
}

function getRank(patterns: readonly RegExp[], heading: string): number {
  const normalizedHeading = normalizeHeading(heading);
  return patterns.findIndex(pattern => pattern.test(normalizedHeading));
}

/** Returns how suitable `heading` is for the code column: 0 is best, -1 is unknown. */
export function getCodeRank(heading: string, mode: Mode): number {
  return getRank(CODES_BY_MODE[mode], heading);
}

/** Returns how suitable `heading` is for the description column: 0 is best, -1 is unknown. */
export function getDescriptionRank(heading: string): number {
  return getRank(DESCRIPTIONS, heading);
}

export function isCodeHeading(heading: string): boolean {
  return getCodeRank(heading, 'serial') !== -1;
}

/** Whether `headings` has several columns of serial numbers, as a list printed in columns does. */
export function hasSeveralSerialColumns(headings: readonly string[]): boolean {
  return (
    headings.filter(
      heading => getRank([SERIAL], heading.replace(/\d+$/, '')) !== -1,
    ).length > 1
  );
}

export function isSerialHeading(heading: string): boolean {
  return getRank([SERIAL, ASSET_TAG], heading) !== -1;
}

export function isQuantityHeading(heading: string): boolean {
  const normalizedHeading = normalizeHeading(heading);
  return (
    QUANTITY.test(normalizedHeading) &&
    !QUANTITY_EXCLUSION.test(normalizedHeading)
  );
}

export function isKnownHeading(heading: string): boolean {
  return (
    isCodeHeading(heading) ||
    isQuantityHeading(heading) ||
    getDescriptionRank(heading) !== -1
  );
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(text);
}
