import { Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import '../theme/base.css';
import { openProof } from './openProof';
import { Viewer } from './Viewer';
import './viewer.css';
import { language, wording } from './wording';

const options = new URLSearchParams(location.search);
document.title = wording.title;
document.documentElement.lang = language;
document.documentElement.dataset.theme = options.get('theme') ?? 'system';

const loading = (
  <p className="viewer-message" role="status">
    {wording.loading}
  </p>
);

createRoot(document.getElementById('root') as HTMLElement).render(
  <main className="viewer">
    <h1 className="unseen">{wording.title}</h1>
    <Suspense fallback={loading}>
      <Viewer opening={openProof(options.get('file') ?? '')} />
    </Suspense>
  </main>,
);
