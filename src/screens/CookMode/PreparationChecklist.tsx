import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CheckRow} from '../../components/CheckRow';
import {ListCard} from '../../components/ListCard';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {preparationItemToggled, selectPreparedItemIds} from '../../store/challenges/challengeSettingsSlice';

interface Props {
    title: string;
    cookId: string;
    challengeId: string;
    /** `amount` is empty for an item that has none. */
    items: {id: string; amount: string; text: string}[];
}

/** Renders nothing when `items` is empty. */
export function PreparationChecklist({title, cookId, challengeId, items}: Props): ReactElement | null {
    const dispatch = useAppDispatch();
    const preparedIds = useAppSelector(state => selectPreparedItemIds(state, challengeId, cookId));
    if (items.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            <ListCard>
                {items.map(({id, amount, text}) => {
                    const isChecked = preparedIds.includes(id);
                    const color = isChecked ? 'mutedText' : 'text';
                    return (
                        <CheckRow
                            key={id}
                            accessibilityLabel={`${amount} ${text}`.trim()}
                            isChecked={isChecked}
                            onToggle={() => dispatch(preparationItemToggled({challengeId, cookId, itemId: id}))}>
                            <Text color={color} style={styles.label}>
                                {amount !== '' && <Text variant="bodyBold" color={color}>{`${amount} `}</Text>}
                                {text}
                            </Text>
                        </CheckRow>
                    );
                })}
            </ListCard>
        </Section>
    );
}

const styles = StyleSheet.create({
    label: {flex: 1},
});
