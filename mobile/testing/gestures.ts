// Each waits for its control, and then for the validation and requests that it sets off.
import { act, fireEvent, screen } from '@testing-library/react-native';

export const press = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
};

export const type = async (label: string, text: string) => {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
};
