import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import PagerView from 'react-native-pager-view';
import {Pager} from '../../../src/platform/native/Pager';

const mockSetPage = jest.fn();

jest.mock('react-native-pager-view', () => {
    const {Component} = require('react');
    return class MockPagerView extends Component {
        setPage = mockSetPage;
        render = () => this.props.children;
    };
});

function buildPager(pageIndex, onPageChange) {
    return (
        <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
            {['a', 'b', 'c'].map(key => (
                <Text key={key}>{key}</Text>
            ))}
        </Pager>
    );
}

function emitNativeEvent(eventName, nativeEvent) {
    fireEvent(screen.UNSAFE_getByType(PagerView), eventName, {nativeEvent});
}

test('Pager reports the page on which a swipe ends', () => {
    const onPageChange = jest.fn();
    render(buildPager(0, onPageChange));

    emitNativeEvent('pageScrollStateChanged', {pageScrollState: 'dragging'});
    emitNativeEvent('pageSelected', {position: 1});

    expect(onPageChange.mock.calls).toEqual([[1]]);
});

test('Pager scrolls to a new pageIndex', () => {
    render(buildPager(0, jest.fn()));

    screen.rerender(buildPager(2, jest.fn()));

    expect(mockSetPage).toHaveBeenLastCalledWith(2);
});

test('Pager ignores the late event of an earlier pageIndex', () => {
    const onPageChange = jest.fn();
    render(buildPager(0, onPageChange));
    screen.rerender(buildPager(1, onPageChange));
    screen.rerender(buildPager(2, onPageChange));

    emitNativeEvent('pageSelected', {position: 1});

    expect(onPageChange).not.toHaveBeenCalled();
});

test("Pager reports a screen reader's page change, which has no drag", () => {
    const onPageChange = jest.fn();
    render(buildPager(0, onPageChange));

    emitNativeEvent('pageSelected', {position: 1});

    expect(onPageChange.mock.calls).toEqual([[1]]);
});
