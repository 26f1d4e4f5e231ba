export const TABS = ['overview', 'slowLog', 'clients', 'config'] as const;
export type Tab = (typeof TABS)[number];
