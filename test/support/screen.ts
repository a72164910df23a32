import {setImmediate} from 'node:timers/promises';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {ActionSheetIOS, FlatList, RefreshControl} from 'react-native';
import {VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

/** Returns queries for the screen on top. Covered screens and the other tabs stay mounted. */
export function getScreen() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Lets resolved promises, navigation events and the renders that they cause complete. */
export async function flushUpdates() {
    await act(() => setImmediate());
    await act(() => setImmediate());
}

/**
 * Waits for the element that `getBy${queryName}` returns on whichever screen is on top by then. It polls with `queryBy`,
 * because a `getBy` that fails formats the elements of every mounted screen.
 */
async function findElement(queryName, ...args) {
    try {
        return await waitFor(() => getScreen()[`queryBy${queryName}`](...args) ?? Promise.reject());
    } catch {
        return getScreen()[`getBy${queryName}`](...args);
    }
}

export function findText(text) {
    return findElement('Text', text);
}

export function findLabel(label) {
    return findElement('LabelText', label);
}

export function findButton(name, options) {
    return findElement('Role', 'button', {name, ...options});
}

export function waitForTextRemoval(text) {
    // Compares a count, because formatting an element for a failed assertion takes seconds.
    return waitFor(() => expect(getScreen().queryAllByText(text).length).toBe(0));
}

/** Waits for an enabled control with the accessible `name`, and presses it. */
export async function pressButton(name, role = 'button') {
    fireEvent.press(await findElement('Role', role, {name, disabled: false}));
    await flushUpdates();
}

/** Presses a button of the native bars: `Back`, a top-bar button's label, or a tab such as `Profile tab`. */
export async function pressBarButton(label) {
    fireEvent.press(await findElement('TestId', label));
    await flushUpdates();
}

export async function typeText(fieldLabel, text) {
    fireEvent.changeText(await findLabel(fieldLabel), text);
}

/** Chooses `label` in the action sheet that was shown last. */
export async function chooseMenuAction(label) {
    const [{options}, onSelect] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
    expect(options).toContain(label);
    act(() => {
        onSelect(options.indexOf(label));
    });
    await flushUpdates();
}

export async function pullToRefresh() {
    act(() => getScreen().UNSAFE_getByType(RefreshControl).props.onRefresh());
    await flushUpdates();
}

export function getList() {
    return getScreen().UNSAFE_getByType(FlatList);
}

export function scrollToEnd() {
    fireEvent(getList(), 'endReached');
}

/** Reports the item with `key` as the only one in view. Jest has no layout from which the list could tell. */
export function scrollToItem(key) {
    fireEvent(getList(), 'viewableItemsChanged', {viewableItems: [{key}]});
}
