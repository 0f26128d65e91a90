import type { AppPage } from '../support/app-page';

/** Drives the app through a set of states and calls `inspectState` in each one. */
export type Scenario = (app: AppPage, inspectState: (name: string) => Promise<void>) => Promise<void>;
