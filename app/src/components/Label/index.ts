export { Label, type Tone } from './Label';
