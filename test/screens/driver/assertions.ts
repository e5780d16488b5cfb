import { screen } from '@testing-library/react-native';

import type { TestServices } from './launch';

/** Asserts that each of `texts` is shown at least once on the front screen or dialog. */
export function expectText(...texts: (string | RegExp)[]) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export function expectNoText(...texts: (string | RegExp)[]) {
  texts.forEach(text =>
    expect(screen.queryAllByText(text)[0] ?? null).not.toBeOnTheScreen(),
  );
}

export function expectLabel(...labels: (string | RegExp)[]) {
  labels.forEach(label =>
    expect(screen.getByLabelText(label)).toBeOnTheScreen(),
  );
}

export function expectHomeScreen() {
  expectText('Start a check');
}

/** Returns how often a sound or haptics double has played each kind of feedback. */
export function getFeedbackCounts(service: TestServices['sound']) {
  return {
    success: service.playSuccessFeedback.mock.calls.length,
    problem: service.playProblemFeedback.mock.calls.length,
  };
}

/** Asserts the number of sounds and of vibrations since launch. */
export function expectFeedback(
  { sound, haptics }: TestServices,
  expectedCounts: { success: number; problem: number },
) {
  expect(getFeedbackCounts(sound)).toEqual(expectedCounts);
  expect(getFeedbackCounts(haptics)).toEqual(expectedCounts);
}

/** Returns the code and badge of each scan row from the top, such as "A1, OK". */
export function getScanRows() {
  return screen
    .queryAllByHintText('Shows the actions for this scan')
    .map(row => row.props.accessibilityLabel.replace(/, .*, /, ', '));
}

export function expectFieldValue(label: string, expectedValue: string) {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
}

export function expectSelectedTab(name: string | RegExp) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}
