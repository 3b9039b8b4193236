import type { ReactNode } from 'react';
import { ImportPage } from './pages/Import/ImportPage';

export function App(): ReactNode {
  return <ImportPage />;
}
