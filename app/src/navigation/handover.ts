import type { HomePlace } from '../components/Home';
import type { Destination } from '../config/destination';
import type { FirstFrame } from '../services/storage/firstFrame';

/** What the launch passes to the rest of the app once that has loaded. */
export interface Handover {
  frame: FirstFrame | null;
  place: HomePlace;
  /** A tap that came before there was a navigator. */
  tapped: Destination | null;
}
