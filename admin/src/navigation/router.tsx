import { createBrowserRouter, Navigate } from 'react-router';
import { LogPage } from '../pages/log/LogPage';
import { LostPage } from '../pages/LostPage';
import { MonthPage } from '../pages/month/MonthPage';
import { MonthsPage } from '../pages/months/MonthsPage';
import { OperatorPage } from '../pages/operator/OperatorPage';
import { ProgramPage } from '../pages/programs/ProgramPage';
import { ProgramsPage } from '../pages/programs/ProgramsPage';
import { ReportsPage } from '../pages/runners/ReportsPage';
import { RunnerPage } from '../pages/runners/RunnerPage';
import { RunnersPage } from '../pages/runners/RunnersPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { SubscribersPage } from '../pages/subscribers/SubscribersPage';
import { Gate } from './Gate';

const pages = [
  { index: true, element: <Navigate to="/months" replace /> },
  { path: 'months', Component: MonthsPage },
  { path: 'months/:month/:step?/:payment?', Component: MonthPage },
  { path: 'runners', Component: RunnersPage },
  { path: 'runners/:id', Component: RunnerPage },
  { path: 'reports', Component: ReportsPage },
  { path: 'subscribers', Component: SubscribersPage },
  { path: 'programs', Component: ProgramsPage },
  { path: 'programs/:id', Component: ProgramPage },
  { path: 'settings', Component: SettingsPage },
  { path: 'legal', Component: OperatorPage },
  { path: 'log', Component: LogPage },
  { path: '*', Component: LostPage },
];

export const router = createBrowserRouter(
  [{ Component: Gate, children: [{ ErrorBoundary: LostPage, children: pages }] }],
  { basename: '/admin' },
);
