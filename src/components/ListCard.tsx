import {Divider, useTheme} from '@rneui/themed';
import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from './Card';

interface Props {
    children: ReactNode;
}

/** A card with a divider between its children. */
export function ListCard({children}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card hasPadding={false}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider width={1} color={colors.border} style={styles.divider} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    divider: {marginHorizontal: 16},
});
