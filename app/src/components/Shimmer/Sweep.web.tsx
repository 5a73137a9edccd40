import { gradients } from '../../styles/theme';

const backgroundImage = `linear-gradient(90deg, ${gradients.shimmer.join()})`;

export function Sweep({ height }: { height: number }) {
  return <div className="sweep" style={{ height, backgroundImage }} />;
}
