import type { IconName } from '@/src/components/icon';

export type Tab = { route: string; path: string; name: string; title: string; icon: IconName; idleIcon: IconName };

export const TABS: readonly Tab[] = [
  {
    route: 'index',
    path: '/',
    name: 'waybills',
    title: 'Waybills',
    icon: 'document-text',
    idleIcon: 'document-text-outline',
  },
  { route: 'parties', path: '/parties', name: 'parties', title: 'Parties', icon: 'people', idleIcon: 'people-outline' },
  {
    route: 'settings',
    path: '/settings',
    name: 'settings',
    title: 'Settings',
    icon: 'settings',
    idleIcon: 'settings-outline',
  },
];
