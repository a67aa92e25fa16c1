import { getFeatures } from '@charity/rules/contract/server';
import {
  calendarOutline,
  cardOutline,
  documentTextOutline,
  flagOutline,
  footstepsOutline,
  peopleOutline,
  receiptOutline,
  settingsOutline,
} from 'ionicons/icons';
import { useEffect, useRef } from 'react';
import { NavLink, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { Brand } from '../components/Brand';
import { ConfirmButton } from '../components/ConfirmButton';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { useReply } from '../queries/client';
import { endSession } from '../queries/session';
import { eraseUnsaved, useUnsavedStore } from '../stores/unsavedStore';

const SECTIONS = [
  ['/months', 'Months', calendarOutline],
  ['/runners', 'Runners', peopleOutline],
  ['/reports', 'Reports', flagOutline],
  ['/subscribers', 'Subscribers', cardOutline],
  ['/programs', 'Programs', footstepsOutline],
  ['/settings', 'Settings', settingsOutline],
  ['/legal', 'Legal', documentTextOutline],
  ['/log', 'Log', receiptOutline],
] as const;

function SignOutButton() {
  const labels = Object.values(useUnsavedStore(({ forms }) => forms)).map(({ label }) => label);
  return (
    <ConfirmButton
      look="quiet"
      label="Sign out"
      question="Sign out?"
      action={() => endSession().then(eraseUnsaved)}
    >
      {labels.length > 0 ? (
        <Notice tone="caution">
          These unsaved entries will be erased from this browser: {labels.join('; ')}
        </Notice>
      ) : (
        <p>Everything you entered is saved.</p>
      )}
    </ConfirmButton>
  );
}

export function Shell({ email }: { email: string | null }) {
  const features = useReply(getFeatures);
  const content = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  // The link that was followed may be gone, which would leave the keyboard and screen readers nowhere.
  useEffect(() => content.current?.focus({ preventScroll: true }), [pathname]);

  return (
    <div className="shell">
      <header className="sidebar">
        <Brand />
        <nav aria-label="Sections">
          {SECTIONS.map(([to, label, icon]) => (
            <NavLink key={to} to={to}>
              <Icon icon={icon} />
              {label}
            </NavLink>
          ))}
        </nav>
        <div className="account">
          <p className="second small">{email}</p>
          <SignOutButton />
        </div>
      </header>
      <main ref={content} className="content stack" tabIndex={-1}>
        {features.data?.sampleData && <Notice>This is sample data. None of these payments was made.</Notice>}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
