import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { readFirstFrame } from '../src/services/storage/firstFrame';

void readFirstFrame().then(frame => {
  const root = createRoot(document.getElementById('root')!);
  flushSync(() => root.render(<App frame={frame} />));
});
