import { fireEvent, screen, userEvent } from 'storybook/test';

const WAIT_OPTIONS = { timeout: 20_000 };
/** An action sheet ignores presses until it has opened. */
const MENU_ANIMATION_MS = 500;

export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name }, WAIT_OPTIONS);
  await fireEvent.click(buttons[buttons.length - 1] ?? document.body);
}

export async function pressTab(name: string | RegExp): Promise<void> {
  await fireEvent.click(await screen.findByRole('tab', { name }, WAIT_OPTIONS));
}

export async function pressMenuItem(name: string | RegExp): Promise<void> {
  await screen.findByRole('button', { name }, WAIT_OPTIONS);
  await new Promise(resolve => setTimeout(resolve, MENU_ANIMATION_MS));
  await pressButton(name);
}

export async function fillField(
  name: string | RegExp,
  value: string,
): Promise<void> {
  const field = await screen.findByRole('textbox', { name }, WAIT_OPTIONS);
  field.focus();
  await fireEvent.change(field, { target: { value } });
}

export async function submitTypedCode(code: string): Promise<void> {
  await fillField('Type a code', code);
  await userEvent.keyboard('{Enter}');
}

export async function waitForText(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text, undefined, WAIT_OPTIONS);
}
