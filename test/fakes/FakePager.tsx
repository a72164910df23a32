import {View} from 'react-native';

/** Renders only the current page. To swipe: `fireEvent(getByTestId('Pager'), 'pageChange', pageIndex)`. */
export function FakePager({pageIndex, children}) {
    return <View testID="Pager">{children[pageIndex]}</View>;
}
