import { Icon } from '../Icon';

/** Turned by the page's CSS: `ActivityIndicator` would slow the first frame. */
export const Spinner = ({ color }: { color: string }) => (
  <span className="spin">
    <Icon name="loading" size={16} color={color} />
  </span>
);
