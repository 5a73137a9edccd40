import './styles/base.css';
import './styles/controls.css';
import './styles/review.css';
import { createRoot } from 'react-dom/client';
import { ImportPage } from './ImportPage';
import { applyTheme } from './styles/applyTheme';

applyTheme();
createRoot(document.getElementById('root') as HTMLElement).render(
  <ImportPage />,
);
