import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {type Group} from '../../entities/group';
import {formatCount} from '../../entities/text';
import {useIsGroupOwner} from './useIsGroupOwner';

interface Props {
    group: Group;
    trailing?: ReactNode;
}

export function GroupSummary({group, trailing}: Props): ReactElement {
    const isOwner = useIsGroupOwner(group);
    return (
        <View style={styles.row}>
            <Avatar person={{user_id: group.id, display_name: group.name, avatar_url: null}} size={48} />
            <View style={styles.labels}>
                <Text variant="heading" role={undefined}>
                    {group.name}
                </Text>
                <Text variant="caption" color="mutedText">
                    {formatCount(group.member_count, 'member')} · Run by {isOwner ? 'you' : group.owner_name}
                </Text>
                {group.tags.length > 0 && (
                    <Text variant="captionBold" color="primary">
                        {group.tags.map(tag => `#${tag}`).join('  ')}
                    </Text>
                )}
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    labels: {flex: 1, gap: 2},
});
