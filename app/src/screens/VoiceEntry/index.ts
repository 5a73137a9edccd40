export { VoiceEntry } from './VoiceEntry';
