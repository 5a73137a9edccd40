export { Label, type Tone } from './Label';
export {
  CHARACTER_WIDTH,
  PINNED_TEXT_SCALE,
  TextScaleLimit,
  useTextScale,
} from './textScale';
