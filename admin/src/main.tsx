// First, because schemas read these settings as they are built.
import './utils/zodSettings';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router';
import { router } from './navigation/router';
import { queryClient } from './queries/client';
import { useSessionStore } from './stores/sessionStore';
import { useUnsavedStore } from './stores/unsavedStore';
import './theme/index.css';

// Tabs share one session and one set of unsaved entries; without this, each would write over the other's.
addEventListener('storage', () => {
  void useSessionStore.persist.rehydrate();
  void useUnsavedStore.persist.rehydrate();
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>
  </StrictMode>,
);
