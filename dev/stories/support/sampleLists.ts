import {
  MAX_CODE_LENGTH,
  MAX_ENTRY_COUNT,
  MAX_NAME_LENGTH,
} from '@app/data/limits';

import {
  type ListSample,
  runInPast,
  type SampleScan,
  type StoryDevice,
} from './StoryDevice';

const MINUTES_PER_DAY = 24 * 60;

function createCodes(prefix: string, count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) => `${prefix}${2041 + index}`,
  );
}

export const LAPTOP_CODES = createCodes('5CG41Q', 40);
export const LAPTOPS: ListSample = {
  name: 'Laptops 4471',
  mode: 'serial',
  text: LAPTOP_CODES.join('\n'),
};

export const ROUTER_CODES = createCodes('RT9K-00', 24);
export const ROUTERS: ListSample = {
  name: 'Routers 4468',
  mode: 'serial',
  text: ROUTER_CODES.join('\n'),
};

export const INBOUND: ListSample = {
  name: 'Inbound PO-2208',
  mode: 'quantity',
  text: `4006381333931,24,"Highlighter, yellow"
0036000291452,12,Facial tissue
TAPE-48-CLR,72,Packing tape
CBL-USBC-2M,abc
GLV-NIT-09,200,Nitrile gloves
4.00638E+12,24
LBL-100X150,320,Shipping labels
4006381333931,12`,
};
export const INBOUND_SCANS: SampleScan[] = [
  ['GLV-NIT-09', 200],
  ['LBL-100X150', 320],
  ['4006381333931', 35],
  'PAL-WRAP-500',
  ['TAPE-48-CLR', 24],
  ['0036000291452', 12],
  '0036000291452',
  ['TAPE-48-CLR', 24],
];

const STOCK_CODES = createCodes('BIN-12-', 312);
export const STOCK_TAKE: ListSample = {
  name: 'Aisle 12 stock take',
  mode: 'quantity',
  text: STOCK_CODES.map(code => `${code},1`).join('\n'),
};

export const LONG_CODE =
  'LONG-CODE-0123456789-'.repeat(7).slice(0, MAX_CODE_LENGTH - 4) + '-END';
/** The longest name, code and quantity that the app accepts. */
export const EXTREMES: ListSample = {
  name: 'Quarterly stock take of the northern warehouse, mezzanine and returns cage no. 2'.slice(
    0,
    MAX_NAME_LENGTH,
  ),
  mode: 'quantity',
  text: `${LONG_CODE},999999,Stainless steel hexagon head bolts M6 × 20 with washers in cartons of 500\nBLT-A42,999999,Bolt`,
};

export const ASSET_CODES = createCodes('AST-', MAX_ENTRY_COUNT);
export const ASSET_REGISTER: ListSample = {
  name: 'Asset register',
  mode: 'serial',
  text: ASSET_CODES.join('\n'),
};

/** Adds finished checks on three days, and one in progress. */
export async function addShiftHistory(device: StoryDevice): Promise<void> {
  await runInPast(3 * MINUTES_PER_DAY, () =>
    device.completeCheck({ ...INBOUND, name: 'Picking wave 31' }, []),
  );
  await runInPast(MINUTES_PER_DAY, () =>
    device.completeCheck(STOCK_TAKE, STOCK_CODES),
  );
  await runInPast(75, () =>
    device.completeCheck(ROUTERS, ROUTER_CODES, 'Truck 12'),
  );
  await runInPast(40, () => device.completeCheck(INBOUND, INBOUND_SCANS));
  await device.startCheck(LAPTOPS, LAPTOP_CODES.slice(0, 27));
}
