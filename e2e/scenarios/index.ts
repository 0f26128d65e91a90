import { HOME_SCENARIOS } from './home';
import { MOCK_EXAM_SCENARIOS } from './mock-exam';
import { SETTINGS_SCENARIOS } from './settings';
import { STUDY_SCENARIOS } from './study';

/** Together these reach every screen and state. The screenshots and the offline and accessibility test share them. */
export const SCENARIOS = { ...HOME_SCENARIOS, ...STUDY_SCENARIOS, ...MOCK_EXAM_SCENARIOS, ...SETTINGS_SCENARIOS };
