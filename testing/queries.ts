import { screen, userEvent } from '@testing-library/react-native';

/** Presses the last button named `name`, which is the one in the topmost sheet. */
export const pressButton = async (name: string | RegExp) => {
    const buttons = await screen.findAllByRole('button', { name });
    await userEvent.press(buttons[buttons.length - 1]);
};

/** Replaces the text of the field named `label`. */
export const fillField = async (label: string, text: string) =>
    userEvent.paste(await screen.findByLabelText(label), text);
