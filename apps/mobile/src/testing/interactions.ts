/** What a user does. Each action also runs the requests, renders and animations that follow at once. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS, Platform, StyleSheet } from 'react-native';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByText>;

/** React renders when an act scope ends, so a chain such as response, render, request needs several scopes. */
const MIN_STEP_COUNT = 5;
const MAX_STEP_MS = 500;
/** Longer than the debounce of a search or of a live event's refetch. */
const ACTION_DURATION_MS = 750;

export const advanceTime = async (durationMs = ACTION_DURATION_MS): Promise<void> => {
  const stepCount = Math.max(MIN_STEP_COUNT, Math.ceil(durationMs / MAX_STEP_MS));
  for (let index = 0; index < stepCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
};

export const getButton = (name: Name) => screen.getByRole('button', { name });

export const queryButton = (name: Name) => screen.queryByRole('button', { name });

export const getHeading = (name: Name) => screen.getByRole('heading', { name });

/** FlashList positions its rows absolutely, so their order in the tree is not their order on the screen. */
const getTopOffset = (element: Element | null): number =>
  element ? (Number(StyleSheet.flatten(element.props.style)?.top) || 0) + getTopOffset(element.parent) : 0;

/** Returns each visible text that matches `pattern`, from top to bottom. */
export const getTexts = (pattern: RegExp): string[] =>
  screen
    .queryAllByText(pattern)
    .sort((left, right) => getTopOffset(left) - getTopOffset(right))
    .map(({ children }) => children.join(''));

export const pressElement = async (element: Element): Promise<void> => {
  await fireEvent.press(element);
  await advanceTime();
};

export const pressButton = (name: Name): Promise<void> => pressElement(getButton(name));

export const openTab = (title: string): Promise<void> =>
  pressElement(screen.getByRole('tab', { name: new RegExp(`^${title}`) }));

export const chooseOption = (name: Name): Promise<void> => pressElement(screen.getByRole('radio', { name }));

export const toggleSwitch = (name: Name): Promise<void> => pressElement(screen.getByRole('switch', { name }));

export const enterText = async (label: string, text: string): Promise<void> => {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const pressReturnKey = async (label: string): Promise<void> => {
  await act(() => void screen.getByLabelText(label).props.onSubmitEditing?.());
  await advanceTime();
};

const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();

/** The action menu is a system sheet on iOS and a React view on Android. */
export const chooseMenuAction = async (label: string): Promise<void> => {
  if (Platform.OS === 'android') return pressElement(screen.getByText(label));
  const [menu, handleChoice] = showActionSheet.mock.lastCall ?? [];
  if (!menu?.options.includes(label)) throw new Error(`The action menu has no option "${label}"`);
  await act(() => handleChoice?.(menu.options.indexOf(label)));
  await advanceTime();
};

const getRefreshableList = () => {
  const list = screen.container.queryAll(({ props }) => props.refreshControl !== undefined).at(-1);
  if (!list) throw new Error('No scroll view has a refreshControl');
  return list;
};

export const pullToRefresh = async (): Promise<void> => {
  await act(() => void getRefreshableList().props.refreshControl.props.onRefresh());
  await advanceTime();
};

export const signIn = async (email = 'ana@example.test'): Promise<void> => {
  await enterText('Email', email);
  await enterText('Password', 'test-password');
  await pressButton('Sign in');
};

export const signOut = async (): Promise<void> => {
  await openTab('More');
  await pressButton('Sign out');
  await pressButton('Sign out');
};
