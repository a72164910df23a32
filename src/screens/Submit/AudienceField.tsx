import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorMessage} from '../../components/ErrorMessage';
import {ListCard} from '../../components/ListCard';
import {OptionRow} from '../../components/OptionRow';
import {Text} from '../../components/Text';
import {type Audience} from '../../entities/audience';
import {toggleId} from '../../entities/document';
import {type Draft} from '../../entities/draft';
import {formatCount} from '../../entities/text';
import {useAppSelector} from '../../hooks/useStore';
import {selectGroups} from '../../store/groups/groupsSlice';

interface Props {
    draft: Draft;
    errorMessage: string | undefined;
    onChange: (audience: Audience) => void;
}

/** Choosing a group clears "Everyone" and "Only you", and choosing either of those clears the groups. */
export function AudienceField({draft, errorMessage, onChange}: Props): ReactElement {
    const groups = useAppSelector(selectGroups);
    const {visibility} = draft;
    const groupIds = visibility === 'groups' ? draft.group_ids : [];

    return (
        <View style={styles.field}>
            <Text variant="bodyBold">Who can see it?</Text>
            {errorMessage !== undefined && <ErrorMessage text={errorMessage} />}
            <ListCard>
                <OptionRow
                    role="radio"
                    icon="earth-americas"
                    title="Everyone"
                    subtitle="Anyone on Sautéday"
                    isChecked={visibility === 'public'}
                    onPress={() => onChange({visibility: 'public', group_ids: []})}
                />
                {groups.map(({id, name, member_count}) => (
                    <OptionRow
                        key={id}
                        role="checkbox"
                        icon="user-group"
                        title={name}
                        subtitle={formatCount(member_count, 'member')}
                        isChecked={groupIds.includes(id)}
                        onPress={() => onChange({visibility: 'groups', group_ids: toggleId(groupIds, id)})}
                    />
                ))}
                {(draft.base !== null || visibility === 'private') && (
                    <OptionRow
                        role="radio"
                        icon="lock"
                        title="Only you"
                        isChecked={visibility === 'private'}
                        onPress={() => onChange({visibility: 'private', group_ids: []})}
                    />
                )}
            </ListCard>
            {groups.length === 0 && (
                <Text variant="caption" color="mutedText">
                    To share with just your people, create or join a group first. Your draft will wait.
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: 8, marginBottom: 8},
});
