import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeInput } from './DateTimeInput';

test.each([
  ['date', new Date(1990, 3, 23, 0, 5), '1990-04-23'],
  ['time', new Date(2027, 2, 28, 19, 5), '19:05'],
])(
  'a %s is empty until picked, and is then what the picker showed',
  async (mode, picked, value) => {
    const onChange = jest.fn();
    await render(<DateTimeInput mode={mode} label="When" value="" onChange={onChange} />);
    await fireEvent.press(screen.getByText(`Choose a ${mode}`));
    expect(onChange).not.toHaveBeenCalled();

    await fireEvent(screen.getByTestId(`${mode}-picker`), 'valueChange', {}, picked);
    expect(onChange).toHaveBeenCalledWith(value);
  },
);
