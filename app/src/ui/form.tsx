import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { errorText } from '@/i18n/errors';
import { Chips, Choice, type ChipsProps, type ChoiceProps } from './fields/Chips';
import { CountedInput, type CountedInputProps } from './fields/CountedInput';
import { DateTimeInput, type DateTimeInputProps } from './fields/DateTimeInput';
import { Segmented, type SegmentedProps } from './fields/Segmented';
import { Stepper, type StepperProps } from './fields/Stepper';
import { Switch, type SwitchProps } from './fields/Switch';

interface Binding<Form extends FieldValues, Name = Path<Form>> {
  control: Control<Form>;
  name: Name;
}

type Bound<Form extends FieldValues, Props> = Binding<Form> & Omit<Props, 'value' | 'onChange'>;

/** `value`, `onChange` and a translated `error` for any control. A schema's messages are error codes. */
export function useField<Form extends FieldValues, Name extends Path<Form>>({
  control,
  name,
}: Binding<Form, Name>) {
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message;
  return {
    value: field.value,
    onChange: (value: unknown) => void field.onChange(value),
    error: code && errorText(code),
  };
}

export function TextField<Form extends FieldValues>(props: Bound<Form, CountedInputProps>) {
  const { control, name, ...input } = props;
  const { ref, onBlur } = useController({ control, name }).field;
  return <CountedInput {...input} {...useField(props)} ref={ref} onBlur={onBlur} />;
}

export function ChipsField<Form extends FieldValues, Value>(props: Bound<Form, ChipsProps<Value>>) {
  return <Chips {...props} {...useField(props)} />;
}

export function ChoiceField<Form extends FieldValues, Value>(
  props: Bound<Form, ChoiceProps<Value>>,
) {
  return <Choice {...props} {...useField(props)} />;
}

export function SegmentedField<Form extends FieldValues, Value>(
  props: Bound<Form, SegmentedProps<Value>>,
) {
  return <Segmented {...props} {...useField(props)} />;
}

export function SwitchField<Form extends FieldValues>(props: Bound<Form, SwitchProps>) {
  return <Switch {...props} {...useField(props)} />;
}

export function StepperField<Form extends FieldValues>(props: Bound<Form, StepperProps>) {
  return <Stepper {...props} {...useField(props)} />;
}

export function DateTimeField<Form extends FieldValues>(props: Bound<Form, DateTimeInputProps>) {
  return <DateTimeInput {...props} {...useField(props)} />;
}
