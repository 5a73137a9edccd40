export { Field, type FieldWording } from './Field';
export { InputBox } from './InputBox';
export { PickerBox } from './PickerBox';
export { readAs } from './readAs';
