import {
  advanceTime,
  expectFeedback,
  expectText,
  launchScanner,
  pressButton,
  showLabel,
  type TestServices,
  typeText,
} from './driver';

let services: TestServices;

/** Presses the keys of `expression`, then "Set quantity". */
function submitQuantity(expression: string) {
  const keys = [...expression].map(key => (key === '×' ? 'Multiply' : key));
  return pressButton(...keys, 'Set quantity');
}

beforeEach(async () => {
  services = await launchScanner({ X: 600 });
  await showLabel(services, 'X');
  await pressButton('Change quantity, now 1');
});

test('600 counts as 600 with the label still in view, and Undo makes it 0', async () => {
  await advanceTime(2000);
  await submitQuantity('600');
  await advanceTime(2000);
  expectText('600 scanned units');

  await pressButton('Undo last scan');
  expectText('0 scanned units');
});

test('multiplies cases by units', async () => {
  await submitQuantity('25×24');

  expectText('600 scanned units');
});

test('a quantity above the expected one is flagged', async () => {
  await submitQuantity('601');

  expectText('OVER', 'Too many: 601 of 600');
  expectFeedback(services, { success: 1, problem: 1 });
});

test.each([
  ['0', /^Enter at least 1/],
  ['2.5', /^Enter a whole number/],
  ['1000000', 'Enter at most 999,999.'],
])('%s is refused in place', async (expression, expectedText) => {
  await typeText('Quantity', expression);
  await pressButton('Set quantity');
  expectText(expectedText);

  await pressButton('Cancel');
  expectText('1 scanned unit');
});
