import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Presses the last button named `name`, which is the one in the topmost sheet. */
export const pressButton = async (name: string | RegExp) => {
    const buttons = await screen.findAllByRole('button', { name });
    await userEvent.press(buttons[buttons.length - 1]);
};

/** Replaces the text of the field named `label`. */
export const fillField = async (label: string, text: string) =>
    userEvent.paste(await screen.findByLabelText(label), text);

/** Presses the last radio named `name`, which is the one in the topmost sheet. */
export const chooseOption = async (name: string | RegExp) =>
    userEvent.press((await screen.findAllByRole('radio', { name })).at(-1)!);

/** Drags the slider named `label` through `values`. */
export const dragSlider = async (label: string, ...values: number[]) => {
    const slider = screen.getByLabelText(label);
    await fireEvent(slider, 'slidingStart');
    for (const value of values) await fireEvent(slider, 'valueChange', value);
    await fireEvent(slider, 'slidingComplete', values.at(-1));
};
