import { createHashRouter, Navigate, type DataRouter } from 'react-router';
import { AppLayout } from './layout/AppLayout';
import { PageError } from './layout/PageError';
import { AccountPage } from './pages/Account/AccountPage';
import { AgencyPage } from './pages/Agency/AgencyPage';
import { AuditPage } from './pages/Audit/AuditPage';
import { ImportPage } from './pages/Import/ImportPage';
import { LinkPage } from './pages/Link/LinkPage';
import { UsersPage } from './pages/Users/UsersPage';

/** Hash routing works under any sub-path with no configuration. */
export function createRouter(): DataRouter {
  const pages = [
    { path: 'users', Component: UsersPage },
    { path: 'agency', Component: AgencyPage },
    { path: 'link', Component: LinkPage },
    { path: 'import', Component: ImportPage },
    { path: 'audit', Component: AuditPage },
    { path: 'account', Component: AccountPage },
    { path: '*', element: <Navigate to="/users" replace /> },
  ];
  return createHashRouter([
    { Component: AppLayout, children: [{ ErrorBoundary: PageError, children: pages }] },
  ]);
}
