export * from './Bound';
export { ChipsField } from './ChipsField';
export { DateTimeField } from './DateTimeField';
export { Field, FieldError } from './Field';
export { NumberField } from './NumberField';
export { PickerField } from './PickerField';
export { ReasonField } from './ReasonField';
export { TextField } from './TextField';
