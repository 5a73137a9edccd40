export { SampleMark, SampleText } from './SampleMark';
