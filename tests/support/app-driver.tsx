import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createApp } from '@/create-app';
import { createDefaultSettings } from '@/domain/settings';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/hooks/use-tap-guard';
import { TAB_ROLE } from '@/navigation/TabBar';

import { NOW, openStore } from './fixtures';
import { createLabelPattern } from './label-pattern';
import { createEmitter } from '../../dev/emitter';
import { createFakeServices } from '../../dev/fake-services';
import { seedStorage } from '../../dev/seed-storage';

const appStateEvents = createEmitter();

/** The stand-ins of the current test. Change them before `launchApp`. */
export const services = createFakeServices();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateEvents.subscribe(listener) }));
  Object.assign(services, createFakeServices());
  await AsyncStorage.clear();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the chains of storage write, cache notification, render and effect that an event starts. */
async function flushEffects() {
  for (let pass = 0; pass < 4; pass += 1) await advanceTime(1);
}

export async function launchApp() {
  const App = createApp(services);
  render(<App />);
  await flushEffects();
}

/** Launches past the first run, with `documents` already stored. */
export async function launchOnboardedApp({ settings = {}, ...documents } = {}) {
  await seedStorage({ ...documents, settings: { ...createDefaultSettings('en'), onboarded: true, ...settings } });
  await launchApp();
}

/** Terminates the app and launches it again at `now`. */
export async function relaunchApp(now = Date.now()) {
  screen.unmount();
  jest.setSystemTime(now);
  await launchApp();
}

/** Sends the app to the background, where no timer runs, and resumes it at `now`. */
export async function resumeApp(now = Date.now()) {
  await runEvent(() => appStateEvents.emit('background'));
  jest.setSystemTime(now);
  await runEvent(() => appStateEvents.emit('active'));
}

export async function runEvent(emitEvent) {
  await act(async () => emitEvent());
  await flushEffects();
}

export function getControl(label, role = 'button') {
  return screen.getAllByRole(role, { name: createLabelPattern(label) }).at(-1);
}

export async function tapElement(element, delayMs = DOUBLE_TAP_TIMEOUT_MS) {
  await advanceTime(delayMs);
  await runEvent(() => fireEvent.press(element));
}

export async function tapButtons(...labels) {
  for (const label of labels) await tapElement(getControl(label));
}

export async function tapRole(role, label) {
  await tapElement(getControl(label, role));
}

export function getTab(label) {
  return getControl(label, TAB_ROLE);
}

export async function openTab(label) {
  await tapElement(getTab(label));
}

export async function typeText(label, text) {
  await runEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function readStoredDocument(name) {
  return openStore(AsyncStorage).read(name);
}

export function failNextWrite() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));
}
