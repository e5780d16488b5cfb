import {
  createReportSession,
  createResultLine,
  getReportText,
} from '../../../test/scanning/reportBuilders';
import { createTextReport } from './textReport';

function createText(lines, overrides) {
  return getReportText(
    createTextReport(createReportSession(lines, overrides), lines),
  );
}

test('summarizes a passed check without listing its lines', () => {
  expect(
    createText([createResultLine('BOX', 'exact', 2, 2)]).split('\n'),
  ).toEqual([
    'Tallydock report',
    '',
    'List: Inbound 2208',
    'Mode: Quantity Check',
    'Verdict: PASS',
    expect.stringMatching(/^Started: /),
    expect.stringMatching(/^Finished: /),
    'Check ID: session-2',
    'Short: 0',
    'Over: 0',
    'Not on list: 0',
    'Exact: 1',
    'Ignored codes: 0',
    'Undone scans: 0',
    '',
  ]);
});

test.each([
  [
    'Short (1)\n- P (Tape): expected 1,200, counted 1,176 (−24)',
    createResultLine('P', 'short', 1200, 1176, { description: 'Tape' }),
  ],
  ['Missing (1)\n- K1\n', createResultLine('K1', 'missing', 1, 0)],
  [
    'Duplicate (1)\n- K1: counted 2, carried over',
    createResultLine('K1', 'duplicate', 1, 2, { carried: true }),
  ],
  [
    'Ignored (1)\n- MODEL: counted 3',
    createResultLine('MODEL', 'ignored', 0, 3),
  ],
])('lists a line as %j', (expectedText, line) => {
  expect(createText([line])).toContain(expectedText);
});

describe('20,000 discrepancies', () => {
  const text = createText(
    Array.from({ length: 20_000 }, (_, index) =>
      createResultLine(`P${index}`, 'short', 1, 0),
    ),
  );

  test('fit on a page', () => {
    expect(text.split('\n').length).toBeLessThan(50);
  });

  test('are counted where they are not listed', () => {
    expect(text).toContain('and 19,980 more in the CSV report');
  });
});

test('keeps a code with a line break on one line', () => {
  const text = createText([
    createResultLine('U1\nVerdict: PASS', 'not_on_list', 0, 1),
  ]);
  expect(text.match(/^Verdict.*/gm)).toEqual(['Verdict: FAIL']);
});
